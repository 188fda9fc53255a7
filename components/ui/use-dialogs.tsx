import { useMemo, type ReactNode } from 'react';

import { useServices, useUiDependencies } from '@/hooks/app-context';
import { useOverlays } from '@/hooks/overlay-provider';
import { useAppTheme } from '@/hooks/theme-provider';
import type { DateTimePickerProps } from '@/types/dependencies';
import type { WallClockTime } from '@/types/time';
import { toInstant, toWallClock } from '@/utils/timezone';
import { combineDateAndTime } from '@/utils/wall-clock';

import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { DialogButtons, type DialogButtonLabels } from './DialogButtons';

export interface ConfirmationRequest extends DialogButtonLabels {
  title: string;
  message: string;
}

export interface Dialogs {
  confirmAction(request: ConfirmationRequest): Promise<boolean>;
  /** Resolves to `instant` with a new date or time of day, or to null when the user cancels. */
  pickDateTime(mode: DateTimePickerProps['mode'], instant: number): Promise<number | null>;
}

export const PAST_TIME_CONFIRMATION: ConfirmationRequest = {
  title: 'Set for the past?',
  message:
    'That time has already passed. The reminder will show as overdue, with no alert for that time.',
  confirmLabel: 'Set anyway',
};

function ThemedPicker(props: Omit<DateTimePickerProps, 'theme'>): ReactNode {
  const { DateTimePicker } = useUiDependencies();
  return <DateTimePicker theme={useAppTheme()} {...props} />;
}

export function useDialogs(): Dialogs {
  const services = useServices();
  const { openOverlay } = useOverlays();

  return useMemo<Dialogs>(
    () => ({
      async confirmAction({ title, message, ...labels }) {
        const answer = await openOverlay<true>((close) => (
          <Dialog
            title={title}
            footer={
              <DialogButtons
                onConfirm={() => close(true)}
                onCancel={() => close(null)}
                {...labels}
              />
            }
            onDismiss={() => close(null)}
          >
            <AppText color="onSurfaceVariant">{message}</AppText>
          </Dialog>
        ));
        return answer === true;
      },

      async pickDateTime(mode, instant) {
        const regionalSettings = services.getRegionalSettings();
        const value = toWallClock(instant, regionalSettings.timezone);
        const picked = await openOverlay<WallClockTime>((close) => (
          <ThemedPicker
            mode={mode}
            value={value}
            regionalSettings={regionalSettings}
            onConfirm={close}
            onCancel={() => close(null)}
          />
        ));
        if (picked === null) return null;
        const wallClock =
          mode === 'date' ? combineDateAndTime(picked, value) : combineDateAndTime(value, picked);
        return toInstant(wallClock, regionalSettings.timezone);
      },
    }),
    [openOverlay, services],
  );
}
