import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { IconButton, Touchable } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { CONTROL_HEIGHT, radius, themed, typography, useColors } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error?: string }): ReactNode {
  if (!error) return null;
  return (
    <Row top gap={6} role="alert">
      <Icon name="circle-alert" color="danger" size={18} />
      <Text kind="small" color="danger">
        {error}
      </Text>
    </Row>
  );
}

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      <Text kind="label">{label}</Text>
      {children}
      <FieldError error={error} />
      {hint && !error && (
        <Text kind="small" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export interface InputProps extends FieldProps, TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  prefix?: string;
  /** Beside the box. */
  action?: ReactNode;
}

export function Input({
  label,
  hint,
  error,
  prefix,
  action,
  secureTextEntry,
  style,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap={8}>
        <View
          style={[
            styles.box,
            { flex: 1, paddingRight: 4 },
            isFocused && styles.focused,
            Boolean(error) && styles.wrong,
          ]}
        >
          {prefix && <Text color="muted">{prefix}</Text>}
          <TextInput
            {...props}
            aria-label={label}
            aria-invalid={Boolean(error)}
            secureTextEntry={secureTextEntry && !isRevealed}
            placeholderTextColor={colors.muted}
            onFocus={() => setFocused(true)}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[styles.text, props.multiline && styles.paragraphs, style]}
          />
          {secureTextEntry && (
            <IconButton
              icon={isRevealed ? 'eye-off' : 'eye'}
              label={t(isRevealed ? 'common.hide' : 'common.show')}
              onPress={() => setRevealed(!isRevealed)}
            />
          )}
        </View>
        {action}
      </Row>
    </Field>
  );
}

interface ChooserProps {
  label: string;
  text: string;
  icon?: IconName;
  isWrong?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function Chooser({ label, text, icon = 'chevron-down', isWrong, onPress }: ChooserProps): ReactNode {
  const { t } = useTranslation();
  const styles = useInputStyles();
  return (
    <Touchable
      aria-label={text ? `${label}: ${text}` : label}
      onPress={onPress}
      style={[styles.box, isWrong && styles.wrong]}
    >
      <Text color={text ? 'ink' : 'muted'} style={{ flex: 1 }}>
        {text || t('common.choose')}
      </Text>
      <Icon name={icon} color="muted" />
    </Touchable>
  );
}

export const useInputStyles = themed((colors) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  wrong: { borderColor: colors.danger },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  paragraphs: { minHeight: 132, paddingVertical: 12, lineHeight: 24, textAlignVertical: 'top' },
}));
