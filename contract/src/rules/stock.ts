export interface Stock {
  /** Null is unlimited. */
  capacity: number | null;
  sold: number;
  held: number;
}

/** The seats that fit in every one of these stocks. */
export function seatsLeft(...stocks: Stock[]): number {
  return Math.min(...stocks.map(({ capacity, sold, held }) => (capacity ?? Infinity) - sold - held));
}

/** The N of "Only N left": shown when the type or its event has 10 seats or 10% left, or fewer. */
export function onlyLeft(ticketType: Stock, event: Stock): number | null {
  const isLow = (stock: Stock): boolean =>
    stock.capacity !== null && seatsLeft(stock) <= Math.max(10, stock.capacity / 10);
  const left = seatsLeft(ticketType, event);
  return left > 0 && (isLow(ticketType) || isLow(event)) ? left : null;
}
