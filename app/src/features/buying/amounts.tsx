import { formatPesos, type OrderItem, type Price } from '@wine/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function AmountLines({ items, price }: { items: OrderItem[]; price: Price }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {items.map(({ ticketTypeId, name, qty, unitCents }) => (
        <Row key={ticketTypeId}>
          <Text style={{ flex: 1 }}>{`${qty} × ${name}`}</Text>
          <Text>{formatPesos(qty * unitCents)}</Text>
        </Row>
      ))}
      {price.discountCents > 0 && (
        <Row>
          <Text color="success" style={{ flex: 1 }}>
            {t('buying.discount')}
          </Text>
          <Text color="success">{`−${formatPesos(price.discountCents)}`}</Text>
        </Row>
      )}
    </>
  );
}

export function Total({ cents }: { cents: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible role="group" aria-label={`${t('buying.total')} ${formatPesos(cents)}`} aria-live="polite">
      <Text kind="strong" style={{ flex: 1 }}>
        {t('buying.total')}
      </Text>
      <Text kind="title">{formatPesos(cents)}</Text>
    </Row>
  );
}
