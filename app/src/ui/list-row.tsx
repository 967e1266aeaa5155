import type { ReactNode } from 'react';
import { Touchable } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { IconTile } from './notices';
import { Text } from './text';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): unknown;
  /** Under the detail. */
  children?: ReactNode;
}

export function ListRow({ title, detail, icon, leading, trailing, onPress, children }: Props): ReactNode {
  const content = (
    <Row gap={14} style={{ minHeight: 60, paddingVertical: 8 }}>
      {icon ? <IconTile icon={icon} /> : leading}
      <Column grow gap={children ? 3 : 0}>
        <Text kind="strong">{title}</Text>
        {detail ? (
          <Text kind="small" color="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-right" color="muted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => void onPress()}>{content}</Touchable> : content;
}
