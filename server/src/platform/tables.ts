import type {
  City,
  Discount,
  EventStatus,
  EventType,
  Language,
  OrderItem,
  OrderStatus,
  PushData,
  ScanResult,
  Shift,
  TicketStatus,
  Venue,
  VenueType,
} from '@wine/contract';
import type { ColumnType, Generated, Selectable } from 'kysely';

/** Written as text, because the two drivers bind arrays differently. */
type Json<Value> = ColumnType<Value, string, string>;

export interface LocationColumns {
  address: string;
  city: string;
  zone: string;
  lat: number | null;
  lng: number | null;
}

interface Counters {
  sold: Generated<number>;
  held: Generated<number>;
}

export interface PendingSignUp {
  passwordHash: string;
  displayName: string;
  birthDate: string;
  city: City;
  language: Language;
}

export interface Tables {
  users: Omit<PendingSignUp, 'city'> & { id: string; email: string; city: Json<City>; createdAt: Date };
  emailChallenges: {
    id: string;
    purpose: 'sign_up' | 'reset';
    email: string;
    signUp: Json<PendingSignUp> | null;
    codeHash: string;
    attempts: number;
    sentAt: Date;
    usedAt: Date | null;
  };
  sessions: { id: string; userId: string; salt: string; generation: number; rotatedAt: Date };
  attempts: { key: string; count: number; resetsAt: Date };
  places: City & {
    id: Generated<number>;
    kind: 'city' | 'zone' | 'street';
    city: string;
    nameKey: string;
    searchText: string;
    prominence: number;
    approximate: boolean;
    /** Georef's id and name of an imported street. */
    streetKey: string | null;
  };
  blocks: {
    streetId: number;
    sides: Json<[number, number][]>;
    low: number;
    high: number;
    path: Json<[number, number][]>;
    zone: string;
    lat: number;
    lng: number;
  };
  flags: { name: string; enabled: boolean };
  favourites: { userId: string; venueId: string; notify: boolean; createdAt: Date };
  notifications: PushData & {
    id: string;
    userId: string;
    title: string;
    body: string;
    createdAt: Date;
    isRead: Generated<boolean>;
  };
  devices: { token: string; sessionId: string };
  pushReceipts: { id: string; token: string; sentAt: Date };
  localPushes: { id: string; message: Json<object> };
  photos: { id: string; ownerId: string; createdAt: Date };
  sellerAccounts: {
    id: string;
    userId: string;
    collectorId: string;
    sealedTokens: string;
    expiresAt: Date;
    active: boolean;
  };
  sellerLinks: {
    state: string;
    userId: string;
    sealedVerifier: string;
    expiresAt: Date;
    finished: Generated<boolean>;
  };
  venues: LocationColumns & {
    id: string;
    ownerId: string;
    name: string;
    type: VenueType;
    description: string;
    hours: Json<Shift[]>;
    photos: Json<string[]>;
    status: Venue['status'];
    createdAt: Date;
  };
  events: LocationColumns & {
    id: string;
    organizerId: string;
    venueId: string | null;
    /** Copied from the venue, as its location is, so that search needs no join. */
    venueName: string | null;
    venueType: VenueType | null;
    title: string;
    type: EventType;
    description: string;
    startsAt: Date | null;
    endsAt: Date | null;
    photos: Json<string[]>;
    buyerLimit: number;
    status: EventStatus;
    publishedAt: Date | null;
    createdAt: Date;
  };
  eventStock: Counters & { eventId: string; capacity: number | null };
  ticketTypes: Counters & {
    id: string;
    eventId: string;
    position: Generated<number>;
    name: string;
    priceCents: number;
    capacity: number;
    salesStart: Date | null;
    salesEnd: Date | null;
  };
  discountCodes: Discount & {
    id: string;
    eventId: string;
    key: string;
    maxUses: number | null;
    used: Generated<number>;
    expiresAt: Date | null;
  };
  orders: {
    id: string;
    eventId: string;
    userId: string;
    idempotencyKey: string;
    items: Json<OrderItem[]>;
    discountCodeId: string | null;
    code: string | null;
    totalCents: number;
    feeCents: number;
    status: OrderStatus;
    createdAt: Date;
    /** When the hold ends, or ended: releasing it early moves this back. */
    expiresAt: Date;
    sellerAccountId: string | null;
    checkoutUrl: string | null;
    nextCheckAt: Date | null;
  };
  payments: {
    id: string;
    orderId: string;
    status: string;
    amountCents: number;
    /** In pesos, and collected by the order's seller. */
    matchesOrder: boolean;
    /** It paid for the order's tickets. */
    applied: Generated<boolean>;
    updatedAt: Date;
  };
  refunds: {
    id: string;
    paymentId: string;
    amountCents: number;
    reason: 'too_late' | 'surplus' | 'wrong_amount';
    status: 'owed';
    createdAt: Date;
  };
  eventKeys: { eventId: string; publicKey: string; sealedPrivateKey: string };
  tickets: {
    id: string;
    orderId: string;
    eventId: string;
    ticketTypeId: string;
    holderId: string;
    issue: number;
    qrPayload: string;
    shortCode: string;
    status: TicketStatus;
    usedAt: Date | null;
    scannedBy: string | null;
    createdAt: Date;
  };
  scans: {
    eventId: string;
    id: string;
    ticketId: string | null;
    verdict: ScanResult['verdict'];
    scannedBy: string;
    scannedAt: Date;
  };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
