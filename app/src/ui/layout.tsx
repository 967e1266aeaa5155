import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Heading, Text } from './text';
import { radius, themed } from './theme';

interface BoxProps extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 0, grow, style, ...props }: BoxProps): ReactNode {
  return <View {...props} style={[{ gap }, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function Row({
  gap = 12,
  top,
  wrap,
  style,
  ...props
}: BoxProps & { top?: boolean; wrap?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      style={[
        {
          flexDirection: 'row',
          alignItems: top ? 'flex-start' : 'center',
          flexWrap: wrap ? 'wrap' : 'nowrap',
        },
        style,
      ]}
    />
  );
}

export function Card({ gap = 12, style, ...props }: BoxProps): ReactNode {
  return <Column {...props} gap={gap} style={[useStyles().card, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  gap?: number;
  children: ReactNode;
}

export function Section({ title, hint, action, gap = 16, children }: SectionProps): ReactNode {
  return (
    <Column gap={12} style={{ marginTop: 8 }}>
      <Row>
        <Column grow gap={2}>
          <Heading>{title}</Heading>
          {hint && (
            <Text kind="small" color="muted">
              {hint}
            </Text>
          )}
        </Column>
        {action}
      </Row>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  card: {
    padding: 16,
    borderRadius: radius.surface,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
