import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { listQuickTimes } from '@/domain/quick-times';
import { useClock } from '@/hooks/clock-provider';
import { formatDay, formatTime } from '@/utils/date-format';
import { capitalizeText } from '@/utils/text';

import { layout } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { useDialogs } from '../ui/use-dialogs';
import { ValuePill } from '../ui/ValuePill';
import { FieldRow } from './FieldRow';
import type { UpdateDraft } from './use-draft';

export const DueTimeFields = memo(function DueTimeFields({
  dueAt,
  onChange,
}: {
  dueAt: number;
  onChange: UpdateDraft;
}): ReactNode {
  const clock = useClock();
  const { pickDateTime } = useDialogs();

  async function openPicker(mode: 'date' | 'time'): Promise<void> {
    const instant = await pickDateTime(mode, dueAt);
    if (instant !== null) onChange({ dueAt: instant });
  }

  return (
    <>
      <View style={layout.wrappingRow}>
        {listQuickTimes(clock.now, clock.timezone).map((option) => (
          <Pill
            key={option.label}
            role="button"
            label={option.label}
            isSelected={option.dueAt === dueAt}
            onPress={() => onChange({ dueAt: option.dueAt })}
          />
        ))}
      </View>
      <FieldRow label="When">
        <ValuePill
          label="Date"
          icon="calendar"
          value={capitalizeText(formatDay(dueAt, clock))}
          onPress={() => openPicker('date')}
        />
        <ValuePill
          label="Time"
          icon="clock"
          value={formatTime(dueAt, clock)}
          onPress={() => openPicker('time')}
        />
      </FieldRow>
    </>
  );
});
