import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { CONTROL_HEIGHT, type Color, radius, useColors } from './theme';

/** Anything that can be tapped, and shows it. */
export function Touchable({
  style,
  role = 'button',
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  const opacityOf = ({ pressed, hovered }: { pressed: boolean; hovered?: boolean }): number => {
    if (props.disabled) return 0.45;
    if (pressed) return 0.65;
    return hovered ? 0.88 : 1;
  };
  return <Pressable {...props} role={role} style={(state) => [style, { opacity: opacityOf(state) }]} />;
}

const looks = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'accentSoft', ink: 'accent' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  plain: { ground: null, ink: 'accent' },
} satisfies Record<string, { ground: Color | null; ink: Color }>;

interface ButtonProps {
  label: string;
  onPress(): unknown;
  look?: keyof typeof looks;
  icon?: IconName;
  small?: boolean;
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  small,
  grow,
  busy,
  disabled,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ground, ink } = looks[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      style={[
        styles.button,
        small && styles.small,
        grow && { flexGrow: 1, flexShrink: 1 },
        ground && { backgroundColor: colors[ground] },
      ]}
    >
      {busy ? <ActivityIndicator color={colors[ink]} /> : icon && <Icon name={icon} color={ink} />}
      <Text kind={small ? 'label' : 'strong'} color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  ground?: Color;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, ground, disabled }: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.icon, ground && { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  small: { minHeight: 44, paddingHorizontal: 14, gap: 6 },
  icon: { width: 44, height: 44, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
