import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { timeOf } from '@/platform/dates';
import { useErrorMessage } from '@/ui/failure';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { doorColors } from '@/ui/theme';
import type { Outcome } from './use-door';

const icons = { valid: 'circle-check', used: 'triangle-alert', invalid: 'x', unchecked: 'wifi-off' } as const;

/** Covers the camera, which goes on scanning: the next ticket replaces it with no tap. */
export function OutcomeView({ outcome, onDismiss }: { outcome: Outcome; onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const wordError = useErrorMessage();
  const { verdict } = outcome;
  const { ground, ink } = doorColors[verdict];
  const title = t(`door.${verdict}`, { time: timeOf(('usedAt' in outcome && outcome.usedAt) || '') });
  const lines =
    'error' in outcome ? [wordError(outcome.error)] : [outcome.holderName, outcome.ticketTypeName];

  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    // A refusal takes longer to explain than a welcome.
    const timer = setTimeout(dismiss, verdict === 'valid' ? 4000 : 10_000);
    return () => clearTimeout(timer);
  }, [title, verdict]);

  return (
    <Pressable
      role="alert"
      onPress={onDismiss}
      style={[StyleSheet.absoluteFill, styles.outcome, { backgroundColor: ground }]}
    >
      <Icon name={icons[verdict]} fixedColor={ink} size={112} />
      <Text kind="display" centered style={{ color: ink }}>
        {title}
      </Text>
      <Text kind="strong" centered style={{ color: ink, fontSize: 20, lineHeight: 28 }}>
        {lines.filter(Boolean).join('\n')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24 },
});
