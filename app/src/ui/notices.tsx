import { alcoholLegends } from '@wine/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Heading, Text } from './text';
import { radius, type Tone, useColors } from './theme';

export function Badge({ label, tone }: { label: string; tone?: Tone }): ReactNode {
  const backgroundColor = useColors()[tone ? (`${tone}Soft` as const) : 'sunken'];
  return (
    <View
      style={{
        alignSelf: 'flex-start',
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: radius.round,
        backgroundColor,
      }}
    >
      <Text kind="label" color={tone ?? 'muted'} style={{ fontSize: 13 }}>
        {label}
      </Text>
    </View>
  );
}

interface NoticeProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function Banner({ icon, title, text, tone = 'warning', children }: NoticeProps): ReactNode {
  return (
    <Column
      role="alert"
      gap={12}
      style={{ padding: 14, borderRadius: radius.control, backgroundColor: useColors()[`${tone}Soft`] }}
    >
      <Row top gap={10}>
        <Icon name={icon} color={tone} />
        <Column grow gap={2}>
          <Text kind="label" color={tone}>
            {title}
          </Text>
          {text && <Text kind="small">{text}</Text>}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 44,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size > 60 ? radius.round : radius.control,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Icon name={icon} color={tone} size={size * 0.46} />
    </View>
  );
}

/** A screen's whole message: nothing here yet, something failed, or it is done. */
export function Statement({ icon, title, text, tone, children }: NoticeProps): ReactNode {
  return (
    <Column
      gap={16}
      style={{ alignItems: 'center', alignSelf: 'center', maxWidth: 420, paddingVertical: 32 }}
    >
      <IconTile icon={icon} tone={tone} size={80} />
      <Column gap={8}>
        <Heading kind="title" centered aria-live="polite">
          {title}
        </Heading>
        {text && (
          <Text color="muted" centered>
            {text}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

export function Legends(): ReactNode {
  return (
    <Column gap={2} style={{ paddingVertical: 8 }}>
      {alcoholLegends.map((legend) => (
        <Text key={legend} kind="overline" color="muted" centered style={{ letterSpacing: 0.3 }}>
          {legend}
        </Text>
      ))}
    </Column>
  );
}
