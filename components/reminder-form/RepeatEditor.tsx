import { useState, type ReactNode } from 'react';

import { toRepeatPattern } from '@/domain/reminder-draft';
import { REPEAT_UNITS } from '@/domain/reminder-labels';
import { REPEAT_FREQUENCIES, type FieldErrors } from '@/domain/validation';
import type { RepeatFrequency, RepeatPattern } from '@/types/reminder';
import { capitalizeText, parseWholeNumber } from '@/utils/text';

import { FieldError } from '../ui/FieldError';
import { PillGroup } from '../ui/PillGroup';
import { TextField } from '../ui/TextField';
import { WeekdayPicker } from './WeekdayPicker';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const OPTIONS = [
  { label: 'Never', value: null },
  ...REPEAT_FREQUENCIES.map((value) => ({ label: capitalizeText(value), value })),
];

interface RepeatEditorProps {
  repeat: RepeatPattern | null;
  errors: FieldErrors;
  onChange(repeat: RepeatPattern | null): void;
}

export function RepeatEditor({ repeat, errors, onChange }: RepeatEditorProps): ReactNode {
  const [intervalText, setIntervalText] = useState(String(repeat?.interval || ''));

  function selectFrequency(freq: RepeatFrequency | null): void {
    if (freq === repeat?.freq) return;
    setIntervalText('1');
    onChange(freq && toRepeatPattern({ freq, interval: 1, weekdays: MONDAY_TO_FRIDAY }));
  }

  return (
    <>
      <PillGroup
        label="Repeat"
        options={OPTIONS}
        value={repeat?.freq ?? null}
        onChange={selectFrequency}
      />
      {repeat?.freq === 'weekdays' && (
        <>
          <WeekdayPicker
            weekdays={repeat.weekdays}
            onChange={(weekdays) => onChange(toRepeatPattern({ ...repeat, weekdays }))}
          />
          <FieldError message={errors.weekdays} />
        </>
      )}
      {repeat && repeat.freq !== 'weekdays' && (
        <TextField
          label={`Interval in ${REPEAT_UNITS[repeat.freq]}`}
          inputMode="numeric"
          value={intervalText}
          error={errors.interval}
          onChangeText={(text) => {
            setIntervalText(text);
            onChange({ ...repeat, interval: parseWholeNumber(text) });
          }}
        />
      )}
    </>
  );
}
