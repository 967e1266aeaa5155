import { sql } from 'kysely';
import { userApi } from '../../platform/api';
import { notFound } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { fetchPage } from '../../platform/paging';
import { pushQueue, readReceipts, sendPushes } from './send-pushes';

export const notificationRoutes = {
  inbox: userApi.notifications.inbox.handler(async ({ context: { ctx, userId }, input }) => {
    const query = ctx.db.selectFrom('notifications').selectAll().where('userId', '=', userId);
    const { rows, nextCursor } = await fetchPage(query, {
      ...input,
      by: sql`created_at`,
      id: sql`id`,
      direction: 'desc',
    });
    return { items: rows.map((row) => ({ ...row, createdAt: ctx.clock.format(row.createdAt) })), nextCursor };
  }),
  markRead: userApi.notifications.markRead.handler(async ({ context: { ctx, userId }, input }) => {
    await sql`
      update notifications set is_read = true where user_id = ${userId} and not is_read
        and created_at <= (select created_at from notifications where id = ${input.id} and user_id = ${userId})`.execute(
      ctx.db,
    );
    return {};
  }),
  registerDevice: userApi.notifications.registerDevice.handler(
    async ({ context: { ctx, userId }, input: { token, sessionId } }) => {
      await ctx.db.transaction().execute(async (trx) => {
        await trx
          .selectFrom('sessions')
          .select('id')
          .where('id', '=', sessionId)
          .where('userId', '=', userId)
          .forNoKeyUpdate()
          .executeTakeFirstOrThrow(notFound);
        // A sign-in is on one device, and a device has one sign-in.
        await trx.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
        await trx
          .insertInto('devices')
          .values({ token, sessionId })
          .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId }))
          .execute();
      });
      return {};
    },
  ),
};

export const notificationsFeature: Feature = {
  start: (ctx) => ctx.jobs.work(pushQueue, (chunk) => sendPushes(ctx, chunk)),
  sweeps: [{ everySeconds: 300, run: readReceipts }],
};
