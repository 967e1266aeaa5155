import type { ScanResult } from '../routes/door';
import type { TicketStatus } from '../routes/tickets';

export type Presented = { by: 'qr'; signatureValid: boolean; issue: number } | { by: 'short_code' };

/** `ticket` is what the door knows of it among this event's tickets, if anything. */
export function doorVerdict(
  presented: Presented,
  ticket: { status: TicketStatus; issue: number } | undefined,
): ScanResult['verdict'] {
  if (!ticket || ticket.status === 'void') return 'invalid';
  if (presented.by === 'qr' && (!presented.signatureValid || presented.issue < ticket.issue))
    return 'invalid';
  return ticket.status;
}
