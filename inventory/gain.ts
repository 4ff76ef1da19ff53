// What was gained or lost between a purchase price and a current value.
import type { Money } from './figure';
import { compareMoney, Exact, subtractMoney } from './money';

export interface Gain {
  /** Negative for a loss. */
  amount: Money;
  /** With one decimal; null when nothing was paid. */
  percent: string | null;
  direction: 'up' | 'down' | 'flat';
}

const HUNDREDTH = new Exact('0.01');

function percentOf(amount: Money, price: Money): string | null {
  if (price === '0.00') return null;
  // The second decimal settles the rounding, and long division is most of an export's time.
  const hundredths = Exact.mul(amount, 10_000).divToInt(price);
  // Rounding before writing keeps the minus off a loss that rounds to nothing.
  return hundredths.mul(HUNDREDTH).toDecimalPlaces(1).toFixed(1);
}

export function gainOf(price: Money | null, value: Money | null): Gain | null {
  if (price === null || value === null) return null;
  const amount = subtractMoney(value, price);
  const order = compareMoney(value, price);
  const direction = order === 0 ? 'flat' : order > 0 ? 'up' : 'down';
  return { amount, percent: percentOf(amount, price), direction };
}
