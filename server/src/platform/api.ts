import { implement } from '@orpc/server';
import { contract } from '@wine/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { authenticate } from './access-tokens';
import type { Context } from './context';

export interface Call {
  ctx: Context;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** For routes that are the same for everyone. */
export const openApi = implement(contract).$context<Call>();

/** For open routes whose answer depends on who asks. */
export const visitorApi = openApi.use(({ context: { ctx, request }, next }) => {
  const { authorization } = request.headers;
  return next({ context: { userId: authorization ? authenticate(ctx, authorization) : null } });
});

export const userApi = openApi.use(({ context: { ctx, request }, next }) =>
  next({ context: { userId: authenticate(ctx, request.headers.authorization) } }),
);
