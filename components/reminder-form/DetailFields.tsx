import type { ReactNode } from 'react';

import { ACCENT_COLORS } from '@/constants/colors';
import { REMINDER_ICONS } from '@/constants/icons';
import { describeRepeat } from '@/domain/reminder-labels';
import type { FieldErrors } from '@/domain/validation';
import { useClock } from '@/hooks/clock-provider';
import { useStoredSettings } from '@/hooks/settings-queries';
import type { ProFeature } from '@/types/billing';
import type { ReminderDraft } from '@/types/reminder';

import { ColorPicker } from '../ui/ColorPicker';
import { Pill } from '../ui/Pill';
import { CategoryField } from './CategoryField';
import { ExpandableField } from './ExpandableField';
import { IconPicker } from './IconPicker';
import { RepeatEditor } from './RepeatEditor';
import { TagEditor } from './TagEditor';
import type { UpdateDraft } from './use-draft';

interface DetailFieldsProps {
  draft: ReminderDraft;
  errors: FieldErrors;
  canRepeat: boolean;
  onChange: UpdateDraft;
}

/** The category and the Pro fields. */
export function DetailFields({ draft, errors, canRepeat, onChange }: DetailFieldsProps): ReactNode {
  const clock = useClock();
  const { isPro } = useStoredSettings();
  const lockFeature = (feature: ProFeature): ProFeature | undefined =>
    isPro ? undefined : feature;
  const { categoryId, repeat, tagNames, icon, color } = draft;
  const iconOption = REMINDER_ICONS.find(({ value }) => value === icon);
  const colorOption = ACCENT_COLORS.find(({ value }) => value === color);

  return (
    <>
      <CategoryField categoryId={categoryId} onChange={onChange} />
      {canRepeat && (
        <ExpandableField
          label="Repeat"
          value={repeat ? describeRepeat(repeat, clock) : undefined}
          lockedFeature={lockFeature('repeat')}
          hasError={Boolean(errors.interval ?? errors.weekdays)}
        >
          <RepeatEditor
            repeat={repeat}
            errors={errors}
            onChange={(value) => onChange({ repeat: value })}
          />
        </ExpandableField>
      )}
      <ExpandableField
        label="Tags"
        value={tagNames.join(', ')}
        lockedFeature={lockFeature('tags')}
        hasError={Boolean(errors.tagNames)}
      >
        <TagEditor
          initialNames={tagNames}
          error={errors.tagNames}
          onChange={(names) => onChange({ tagNames: names })}
        />
      </ExpandableField>
      <ExpandableField
        label="Icon"
        value={icon ? (iconOption?.name ?? 'Custom') : undefined}
        icon={iconOption?.value}
        lockedFeature={lockFeature('style')}
      >
        <IconPicker value={icon} onChange={(value) => onChange({ icon: value })} />
      </ExpandableField>
      <ExpandableField
        label="Color"
        value={color ? (colorOption?.name ?? 'Custom') : undefined}
        dotColor={color ?? undefined}
        lockedFeature={lockFeature('style')}
      >
        <ColorPicker value={color} onChange={(value) => onChange({ color: value })}>
          <Pill
            label="No color"
            isSelected={color === null}
            onPress={() => onChange({ color: null })}
          />
        </ColorPicker>
      </ExpandableField>
    </>
  );
}
