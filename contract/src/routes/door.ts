import * as v from 'valibot';
import { Id } from '../fields';
import { userRoute } from '../route';

export const ScanResult = v.object({
  verdict: v.picklist(['valid', 'used', 'invalid']),
  /** When it was first checked in; null if invalid. */
  usedAt: v.nullable(v.string()),
  holderName: v.nullable(v.string()),
  ticketTypeName: v.nullable(v.string()),
});
export type ScanResult = v.InferOutput<typeof ScanResult>;

export const door = {
  scan: userRoute('POST', '/door/events/{eventId}/scans', 'Check in a ticket by its QR or its short code')
    .input(
      v.object({
        eventId: Id,
        /** Made up by the door; sending it again returns the first answer. */
        id: Id,
        /** Whatever the camera read. A QR code holds at most 7,089 characters. */
        code: v.pipe(v.string('required'), v.maxLength(7089, 'too_long')),
      }),
    )
    .output(ScanResult),
};
