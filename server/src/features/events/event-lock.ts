import type { Trx } from '../../platform/db';

/**
 * Everything that reads an event's stock, prices or orders in order to change them takes this lock first.
 * The order of locks is venue, event, tickets. Reads that follow it see every earlier holder's commit.
 */
export async function lockEvent(trx: Trx, eventId: string): Promise<void> {
  await trx
    .selectFrom('eventStock')
    .select('eventId')
    .where('eventId', '=', eventId)
    .forNoKeyUpdate()
    .execute();
}
