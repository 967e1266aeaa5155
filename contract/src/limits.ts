export const limits = {
  nameLength: 120,
  addressLength: 200,
  descriptionLength: 5000,
  passwordMinLength: 8,
  passwordMaxLength: 200,
  photosPerListing: 8,
  photoBytes: 40 * 1024 * 1024,
  photoPixels: 120_000_000,
  shiftsPerVenue: 28,
  ticketTypesPerEvent: 30,
  discountCodesPerEvent: 500,
  capacity: 1_000_000,
  /** 100 million pesos: a whole order stays far inside JavaScript's exact integers. */
  priceCents: 10_000_000_000,
  ticketsPerBuyer: 100,
  pageSize: 200,
} as const;

export const DEFAULT_BUYER_LIMIT = 10;
export const HOLD_MINUTES = 15;
export const RESEND_SECONDS = 60;
/** The phone app's URL scheme. */
export const APP_SCHEME = 'wineevents';
