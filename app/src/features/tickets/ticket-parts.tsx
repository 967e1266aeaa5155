import type { Ticket } from '@wine/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { timeOf } from '@/platform/dates';
import { Badge } from '@/ui/notices';
import { themed, useColors } from '@/ui/theme';

export function StatusBadge({ ticket: { status, usedAt } }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const tones = { valid: 'success', used: undefined, void: 'danger' } as const;
  return <Badge tone={tones[status]} label={t(`tickets.${status}`, { time: timeOf(usedAt ?? '') })} />;
}

/** Two notches and a dashed line, across a card whose padding is 16. */
export function TearLine(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tear}>
      <View
        style={[styles.notch, { borderLeftWidth: 0, borderTopRightRadius: 10, borderBottomRightRadius: 10 }]}
      />
      <View style={{ flex: 1 }}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            x2="100%"
            y1={1}
            y2={1}
            stroke={useColors().hairline}
            strokeWidth={2}
            strokeDasharray="6 6"
          />
        </Svg>
      </View>
      <View
        style={[styles.notch, { borderRightWidth: 0, borderTopLeftRadius: 10, borderBottomLeftRadius: 10 }]}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  tear: { marginHorizontal: -17, flexDirection: 'row', alignItems: 'center', gap: 6 },
  notch: {
    width: 11,
    height: 20,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
}));
