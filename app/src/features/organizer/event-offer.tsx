import type { OwnEvent } from '@wine/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { discountLabel, joinParts, priceLabel } from '../listings/words';

/** An organizer's ticket types and discount codes, each a way into its editor. */
export function EventOffer({
  event: { id: eventId, ticketTypes, discountCodes },
}: {
  event: OwnEvent;
}): ReactNode {
  const { t } = useTranslation();
  const edit = (kind: 'ticket-types' | 'codes', id: string) => (): void =>
    router.push(`/organizer/events/${eventId}/${kind}/${id}`);
  return (
    <>
      <Section
        gap={0}
        title={t('organizer.ticketTypes')}
        action={
          <IconButton
            icon="plus"
            ground="accentSoft"
            label={t('organizer.newTicketType')}
            onPress={edit('ticket-types', 'new')}
          />
        }
      >
        {ticketTypes.length === 0 && <Text color="muted">{t('organizer.noTicketTypes')}</Text>}
        {ticketTypes.map(({ id, name, priceCents, sold, capacity }) => (
          <ListRow
            key={id}
            icon="ticket"
            title={name}
            detail={joinParts([priceLabel(priceCents), t('organizer.soldOf', { sold, capacity })])}
            onPress={edit('ticket-types', id)}
          />
        ))}
      </Section>
      <Section
        gap={0}
        title={t('organizer.codes')}
        action={
          <IconButton
            icon="plus"
            ground="accentSoft"
            label={t('organizer.newCode')}
            onPress={edit('codes', 'new')}
          />
        }
      >
        {discountCodes.length === 0 && <Text color="muted">{t('organizer.noCodes')}</Text>}
        {discountCodes.map((code) => {
          const { used, maxUses: most } = code;
          const uses = most === null ? t('organizer.uses', { used }) : t('organizer.usesOf', { used, most });
          return (
            <ListRow
              key={code.id}
              icon="tag"
              title={code.code}
              detail={joinParts([discountLabel(code), uses])}
              onPress={edit('codes', code.id)}
            />
          );
        })}
      </Section>
    </>
  );
}
