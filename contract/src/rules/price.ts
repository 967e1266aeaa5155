import { foldText } from './text';

export interface Price {
  subtotalCents: number;
  discountCents: number;
  totalCents: number;
}

/** Rounds half up. The product can pass 2^53, hence BigInt. */
export function percentOf(cents: number, percent: number): number {
  return Number((BigInt(cents) * BigInt(Math.round(percent * 100)) + 5000n) / 10_000n);
}

/** The discount is rounded once for the whole order. A remainder too small to charge is waived. */
export function priceOrder(
  items: readonly { qty: number; unitCents: number }[],
  discount: { kind: 'percent' | 'fixed'; value: number } | null,
  minimumChargeCents: number,
): Price {
  const subtotalCents = items.reduce((sum, item) => sum + item.qty * item.unitCents, 0);
  const off =
    discount?.kind === 'percent' ? percentOf(subtotalCents, discount.value) : (discount?.value ?? 0);
  const remainder = Math.max(0, subtotalCents - off);
  const totalCents = remainder < minimumChargeCents ? 0 : remainder;
  return { subtotalCents, discountCents: subtotalCents - totalCents, totalCents };
}

/** Codes match whatever their case, accents, spaces and separators. */
export function discountCodeKey(code: string): string {
  return foldText(code).replaceAll(' ', '');
}
