import { randomUUID } from 'node:crypto';
import { Id, type Session } from '@wine/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subDays } from 'date-fns/subDays';
import * as v from 'valibot';
import { ACCESS_TOKEN_SECONDS, signAccessToken } from '../../platform/access-tokens';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db';
import { refusal } from '../../platform/errors';
import { isSameSecret, randomToken } from '../../platform/secrets';
import type { Row } from '../../platform/tables';

export const SESSION_IDLE_DAYS = 180;
/** Requests that race each other all get the same token. */
const MIN_SECONDS_BETWEEN_ROTATIONS = 60;

export type IssuedSession = Session & { refreshToken: string };

/** Derived, not stored: the server can hand the newest one out again when a reply was lost. */
function refreshToken(ctx: Context, { id, salt }: Row<'sessions'>, generation: number): string {
  return `${id}.${generation}.${ctx.secrets.digest('refresh token', salt, generation)}`;
}

function issue(ctx: Context, user: Row<'users'>, session: Row<'sessions'>): IssuedSession {
  return {
    user,
    sessionId: session.id,
    accessToken: signAccessToken(ctx, user.id),
    expiresInSeconds: ACCESS_TOKEN_SECONDS,
    refreshToken: refreshToken(ctx, session, session.generation),
  };
}

export async function startSession(ctx: Context, db: Db, user: Row<'users'>): Promise<IssuedSession> {
  const session = {
    id: randomUUID(),
    userId: user.id,
    salt: randomToken(),
    generation: 0,
    rotatedAt: ctx.clock.now(),
  };
  await db.insertInto('sessions').values(session).execute();
  return issue(ctx, user, session);
}

/** Null unless this server issued the token, so a forged one can end nobody's session. */
async function findSession(
  ctx: Context,
  token: string,
): Promise<{ session: Row<'sessions'>; generation: number } | null> {
  const [id = '', generationText] = token.split('.');
  if (!v.is(Id, id)) return null;
  const session = await ctx.db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();
  const generation = Number(generationText);
  return session && isSameSecret(token, refreshToken(ctx, session, generation))
    ? { session, generation }
    : null;
}

/** A token works until its successor is used. Seeing it after that means it was copied, and ends the session. */
export async function refreshSession(ctx: Context, token: string): Promise<IssuedSession> {
  const found = await findSession(ctx, token);
  if (!found) throw refusal('NOT_SIGNED_IN');
  const { session, generation } = found;
  const now = ctx.clock.now();
  const justRotated = differenceInSeconds(now, session.rotatedAt) < MIN_SECONDS_BETWEEN_ROTATIONS;
  const wasCopied = generation < session.generation - 1 && !justRotated;
  if (wasCopied || session.rotatedAt < subDays(now, SESSION_IDLE_DAYS)) {
    await endSession(ctx, token);
    throw refusal('NOT_SIGNED_IN');
  }
  if (generation === session.generation && !justRotated) {
    await ctx.db
      .updateTable('sessions')
      .set({ generation: generation + 1, rotatedAt: now })
      .where('id', '=', session.id)
      .where('generation', '=', generation)
      .execute();
    session.generation = generation + 1;
  }
  const user = await ctx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', session.userId)
    .executeTakeFirstOrThrow();
  return issue(ctx, user, session);
}

export async function endSession(ctx: Context, token: string): Promise<void> {
  const found = await findSession(ctx, token);
  if (found) await ctx.db.deleteFrom('sessions').where('id', '=', found.session.id).execute();
}
