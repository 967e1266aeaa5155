import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from './button';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { radius, themed } from './theme';

interface ChipProps {
  label: string;
  isChosen: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  onPress(): unknown;
}

export function Chip({ label, isChosen, role = 'checkbox', icon, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isChosen ? 'accent' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isChosen}
      onPress={() => void onPress()}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      {(icon || isChosen) && <Icon name={icon ?? 'check'} color={color} size={16} />}
      <Text kind="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChipsProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): unknown;
}

/** One choice among a few. */
export function Chips<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>): ReactNode {
  return (
    <Row wrap gap={8} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

export type When = 'upcoming' | 'past';

export function WhenChips({ value, onChange }: { value: When; onChange(value: When): void }): ReactNode {
  const { t } = useTranslation();
  const options = (['upcoming', 'past'] as const).map((when) => ({
    value: when,
    label: t(`common.${when}`),
  }));
  return <Chips label={t('editor.when')} options={options} value={value} onChange={onChange} />;
}

const useStyles = themed((colors) => ({
  chip: {
    minHeight: 44,
    maxWidth: '100%',
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.sunken,
    backgroundColor: colors.sunken,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
