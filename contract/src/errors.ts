import type { Problem } from './problems';

/** Every error that the API answers with, and its HTTP status. The app turns each into words. */
export const errorStatuses = {
  INVALID_INPUT: 400,
  NOT_SIGNED_IN: 401,
  NOT_FOUND: 404,
  TOO_LARGE: 413,
  TOO_MANY_ATTEMPTS: 429,
  INTERNAL_ERROR: 500,

  UNDERAGE: 403,
  WRONG_CREDENTIALS: 400,
  WRONG_EMAIL_CODE: 400,
  EMAIL_CODE_EXPIRED: 400,
  RESEND_TOO_SOON: 429,

  NOT_AN_IMAGE: 415,
  NOT_PUBLISHABLE: 422,
  PAYMENT_ACCOUNT_REQUIRED: 409,
  LINK_FAILED: 400,
  HAS_ORDERS: 409,
  VENUE_IN_USE: 409,
  EVENT_CLOSED: 409,

  NOT_ON_SALE: 409,
  SOLD_OUT: 409,
  BUYER_LIMIT_REACHED: 409,
  HOLD_TIME_USED_UP: 429,
  TOTAL_CHANGED: 409,
  DISCOUNT_UNKNOWN: 422,
  DISCOUNT_EXPIRED: 422,
  DISCOUNT_USED_UP: 422,
  ORDER_CLOSED: 409,
  PROVIDER_UNAVAILABLE: 503,
  PROVIDER_REFUSED: 409,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export interface ErrorData {
  /** What is wrong with each field, by its dotted path. */
  fields?: Record<string, Problem>;
  retryAfterSeconds?: number;
  /** The total that applies now, with `TOTAL_CHANGED`. */
  totalCents?: number;
  /** How many the buyer can still take, with `SOLD_OUT` and `BUYER_LIMIT_REACHED`. */
  left?: number;
}

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(errorStatuses, code);
}
