import { base64urlnopad, hex } from '@scure/base';

/** What a ticket's signature vouches for, besides its event. */
export interface TicketClaim {
  ticketId: string;
  ticketTypeId: string;
  /** Starts at 1 and rises when the ticket is passed on. */
  issue: number;
}

export interface SignedClaim extends TicketClaim {
  signature: Uint8Array;
}

/** The ticket's id, then 82 bytes: its type's id (16), its issue number (2) and an Ed25519 signature (64). */
const QR_PAYLOAD = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.([\w-]{109}[AQgw])$/;

export function signedText(eventId: string, { ticketId, ticketTypeId, issue }: TicketClaim): string {
  return `ticket:${eventId}:${ticketId}:${ticketTypeId}:${issue}`;
}

export function encodeQrPayload({ ticketId, ticketTypeId, issue, signature }: SignedClaim): string {
  const proof = new Uint8Array(82);
  proof.set(hex.decode(ticketTypeId.replaceAll('-', '')));
  new DataView(proof.buffer).setUint16(16, issue);
  proof.set(signature, 18);
  return `${ticketId}.${base64urlnopad.encode(proof)}`;
}

/** Null for anything that is not shaped like a ticket. The signature is the caller's to verify. */
export function decodeQrPayload(text: string): SignedClaim | null {
  const [, ticketId, encodedProof] = QR_PAYLOAD.exec(text.trim()) ?? [];
  if (!ticketId || !encodedProof) return null;
  const proof = base64urlnopad.decode(encodedProof);
  return {
    ticketId,
    ticketTypeId: hex.encode(proof.subarray(0, 16)).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    issue: new DataView(proof.buffer, proof.byteOffset).getUint16(16),
    signature: proof.subarray(18),
  };
}

/** Crockford's base 32, which has no I, L, O or U. */
export const SHORT_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SHORT_CODE_LENGTH = 8;

/** Forgives case, separators, and O, I or L typed for a digit. */
export function parseShortCode(typed: string): string | null {
  const code = typed
    .toUpperCase()
    .replace(/[\s._\u2010-\u2015-]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
  const isCode =
    code.length === SHORT_CODE_LENGTH && [...code].every((letter) => SHORT_CODE_ALPHABET.includes(letter));
  return isCode ? code : null;
}

export function formatShortCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
