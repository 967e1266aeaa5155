import { createORPCClient } from '@orpc/client';
import type { AnyContractProcedure } from '@orpc/contract';
import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import { type ApiClient, contract, type RouteMeta } from '@wine/contract';
import { failureOf } from './errors';
import { link } from './link';
import { withAccessToken } from './session';

function accessOf([area = '', name = '']: readonly string[]): RouteMeta['access'] {
  return (contract as Record<string, Record<string, AnyContractProcedure>>)[area]?.[name]?.['~orpc'].meta
    .access;
}

export const api: ApiClient = createORPCClient({
  call(path, input, options) {
    const send = (accessToken?: string): Promise<unknown> =>
      link.call(path, input, { ...options, context: { accessToken } });
    const access = accessOf(path);
    if (access === 'anyone') return send();
    return withAccessToken(send).catch((error: unknown) => {
      if (access === 'optional' && failureOf(error).code === 'NOT_SIGNED_IN') return send();
      throw error;
    });
  },
});

export const queries = createTanstackQueryUtils(api);

/** The part of `infiniteOptions` that every paged list shares. */
export const paged = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | undefined => page.nextCursor ?? undefined,
};
