const ARGENTINE_AMOUNT = /^([1-9]\d{0,2}(?:\.\d{3})+|\d+)(?:,(\d{0,2}))?$/;
/** Some keypads have only a point. With one or two digits after it, it cannot mark thousands. */
const POINT_AS_DECIMAL = /^(\d+)\.(\d{1,2})$/;

/** Reads pesos as typed in Argentina (`15.000`, `$ 15.000,50`) into centavos; null if it is no amount. */
export function parsePesos(typed: string): number | null {
  const text = typed.replace(/\s/g, '').replace(/^(ARS?)?\$?/i, '');
  const [, pesos, centavos = ''] = ARGENTINE_AMOUNT.exec(text) ?? POINT_AS_DECIMAL.exec(text) ?? [];
  if (pesos === undefined) return null;
  const cents = Number(pesos.replaceAll('.', '') + centavos.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}

const wholeNumber = new Intl.NumberFormat('es-AR', { maximumFractionDigits: 0 });

/** `15.000`, or `15.000,50` when there are centavos: the form that `parsePesos` reads. */
export function formatAmount(cents: number): string {
  const centavos = cents % 100;
  const pesos = wholeNumber.format((cents - centavos) / 100);
  return centavos === 0 ? pesos : `${pesos},${String(centavos).padStart(2, '0')}`;
}

/** Prices are written the Argentine way in both languages, as on Mercado Pago's checkout. */
export function formatPesos(cents: number): string {
  return `$\u00a0${formatAmount(cents)}`;
}
