import type { OfferedTicketType } from '@wine/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShort } from '@/platform/dates';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/notices';
import { Text } from '@/ui/text';
import { priceLabel } from '../listings/words';

function Availability({ type: { state, onlyLeft, salesStart } }: { type: OfferedTicketType }): ReactNode {
  const { t } = useTranslation();
  if (state !== 'on_sale')
    return <Badge label={t(`buying.${state}`, { when: salesStart ? formatShort(salesStart) : '' })} />;
  return onlyLeft !== null && <Badge tone="warning" label={t('buying.onlyLeft', { count: onlyLeft })} />;
}

export function TicketTypeLine({
  type,
  children,
}: {
  type: OfferedTicketType;
  children?: ReactNode;
}): ReactNode {
  return (
    <Row role="group" aria-label={type.name}>
      <Column grow gap={4}>
        <Text kind="strong" color={type.state === 'on_sale' ? 'ink' : 'muted'}>
          {type.name}
        </Text>
        <Row wrap gap={8}>
          <Text color="muted">{priceLabel(type.priceCents)}</Text>
          <Availability type={type} />
        </Row>
      </Column>
      {children}
    </Row>
  );
}
