import type { ReactNode } from 'react';
import { Touchable } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { radius, themed } from './theme';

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
  const styles = useStyles();
  return (
    <Row wrap gap={8} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => void onChange(option.value)}
            style={[styles.chip, isChosen && styles.chosen]}
          >
            {isChosen && <Icon name="check" color="accent" size={16} />}
            <Text kind="label" color={isChosen ? 'accent' : 'ink'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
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
