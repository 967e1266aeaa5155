import type { ReactNode } from 'react';
import type { PickerInputProps } from './picker-input';
import { CONTROL_HEIGHT, radius, typography, useColors } from './theme';

export function PickerInput({ mode, label, value, isWrong, onChange }: PickerInputProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isWrong}
      value={value}
      max={mode === 'date' ? '2999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: CONTROL_HEIGHT,
        padding: '0 10px 0 14px',
        font: `16px ${typography.body.fontFamily}`,
        color: value ? colors.ink : colors.muted,
        background: colors.surface,
        border: `1px solid ${isWrong ? colors.danger : colors.outline}`,
        borderRadius: radius.control,
        outlineColor: colors.accent,
        appearance: 'none',
      }}
    />
  );
}
