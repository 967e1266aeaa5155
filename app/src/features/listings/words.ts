import { type Discount, type EventCard, formatPesos, type Location } from '@wine/contract';
import { t } from 'i18next';

export function priceLabel(cents: number): string {
  return cents === 0 ? t('common.free') : formatPesos(cents);
}

export function fromPriceLabel({ minCents, maxCents }: NonNullable<EventCard['priceRange']>): string {
  return minCents === maxCents || minCents === 0
    ? priceLabel(minCents)
    : t('events.from', { price: formatPesos(minCents) });
}

export function priceRangeLabel({ minCents, maxCents }: NonNullable<EventCard['priceRange']>): string {
  return minCents === maxCents ? priceLabel(minCents) : `${priceLabel(minCents)} – ${priceLabel(maxCents)}`;
}

export function joinParts(parts: (string | null | undefined | false)[], separator = ' · '): string {
  return [...new Set(parts.filter(Boolean))].join(separator);
}

export function addressLabel({ address, zone, city }: Location): string {
  return joinParts([address, zone, city], ', ');
}

export function discountLabel({ kind, value }: Discount): string {
  return t('buying.off', { amount: kind === 'percent' ? `${value}%` : formatPesos(value) });
}
