import { useState, type ReactNode } from 'react';

import { TextField } from '../ui/TextField';

/** The Latin, full-width, ideographic and Arabic commas. */
const SEPARATOR_PATTERN = /[,，、،]/;

interface TagEditorProps {
  initialNames: string[];
  error?: string;
  onChange(names: string[]): void;
}

export function TagEditor({ initialNames, error, onChange }: TagEditorProps): ReactNode {
  const [text, setText] = useState(initialNames.join(', '));

  function handleChange(value: string): void {
    setText(value);
    onChange(value.split(SEPARATOR_PATTERN).flatMap((name) => name.trim() || []));
  }

  return (
    <TextField
      label="Tags, separated by commas"
      autoCapitalize="none"
      value={text}
      error={error}
      onChangeText={handleChange}
    />
  );
}
