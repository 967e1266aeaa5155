import { formatPesos, formatShortCode } from '@wine/contract';
import sharp from 'sharp';
import { encode } from 'uqr';
import type { Context } from '../../platform/context';
import type { Queue } from '../../platform/jobs';
import { composeMail, type MailBlock } from '../../platform/mail-layout';
import { summaryColumns } from '../events/event-summary';

export const ticketsMailQueue: Queue<{ orderId: string }> = { name: 'tickets-mail' };

const wording = {
  es: {
    subject: (title: string) => `Tus entradas para ${title}`,
    show: 'Mostrá el QR en la puerta. Cada uno sirve una sola vez: no lo publiques.',
    paid: (total: string) => `Pagaste ${total}.`,
    open: 'Ver mis entradas',
  },
  en: {
    subject: (title: string) => `Your tickets for ${title}`,
    show: 'Show the QR at the door. Each works once, so keep it to yourself.',
    paid: (total: string) => `You paid ${total}.`,
    open: 'Open My Tickets',
  },
};

function drawQr(payload: string): Promise<Buffer> {
  // Choosing the best of the eight masks takes most of the time, and a random payload needs none in particular.
  const { data, size } = encode(payload, { ecc: 'M', border: 4, maskPattern: 2 });
  const pixels = Uint8Array.from(data.flat(), (isDark) => (isDark ? 0 : 255));
  return sharp(pixels, { raw: { width: size, height: size, channels: 1 } })
    .resize(size * 8, size * 8, { kernel: 'nearest' })
    .png()
    .toBuffer();
}

export async function sendTicketsMail(ctx: Context, orderId: string): Promise<void> {
  const order = await ctx.db
    .selectFrom('orders')
    .innerJoin('users', 'users.id', 'orders.userId')
    .innerJoin('events', 'events.id', 'orders.eventId')
    .select(summaryColumns)
    .select(['email', 'language', 'displayName', 'totalCents', 'venueName'])
    .where('orders.id', '=', orderId)
    .executeTakeFirstOrThrow();
  const tickets = await ctx.db
    .selectFrom('tickets')
    .innerJoin('ticketTypes', 'ticketTypes.id', 'tickets.ticketTypeId')
    .select(['qrPayload', 'shortCode', 'name'])
    .where('orderId', '=', orderId)
    .orderBy('position')
    .execute();

  const { language, title } = order;
  const words = wording[language];
  const when = ctx.clock.describe(order.startsAt, language);
  const where = [order.venueName, order.address, order.zone, order.city].filter(Boolean).join(', ');
  const ticketBlocks = tickets.map(
    async ({ qrPayload, shortCode, name }): Promise<MailBlock[]> => [
      { text: `${name} · ${order.displayName}` },
      { picture: await drawQr(qrPayload), name: `ticket-${shortCode}` },
      { code: formatShortCode(shortCode) },
    ],
  );
  const blocks = [
    { text: `${when}\n${where}` },
    { text: words.show },
    ...(await Promise.all(ticketBlocks)).flat(),
    ...(order.totalCents > 0 ? [{ text: words.paid(formatPesos(order.totalCents)) }] : []),
    { link: `${ctx.config.publicUrl}/tickets`, label: words.open },
  ];
  await ctx.mailer.send(
    composeMail({ to: order.email, language, subject: words.subject(title), heading: title, blocks }),
  );
}
