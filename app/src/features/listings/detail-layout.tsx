import type { ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { Legends } from '@/ui/notices';
import { Screen } from '@/ui/screen';
import { useWide } from '@/ui/theme';
import { Gallery } from './gallery';

interface Props {
  photos: string[];
  facts: ReactNode;
  about: ReactNode;
  offer: ReactNode;
  /** The main action: in the bottom bar on a phone, and under the offer when wide. */
  action?: ReactNode;
}

export function DetailLayout({ photos, facts, about, offer, action }: Props): ReactNode {
  if (!useWide()) {
    return (
      <Screen back="/" width="page" hero={<Gallery photos={photos} />} footer={action}>
        {facts}
        {about}
        {offer}
        <Legends />
      </Screen>
    );
  }
  return (
    <Screen back="/" width="page">
      <Row top gap={48}>
        <Column gap={20} style={{ flex: 4 }}>
          <Gallery photos={photos} />
          {about}
        </Column>
        <Column gap={20} style={{ flex: 3 }}>
          {facts}
          {offer}
          {action}
          <Legends />
        </Column>
      </Row>
    </Screen>
  );
}
