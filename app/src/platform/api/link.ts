import { createORPCClient } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { contract } from '@wine/contract';
import { host } from '../host';

const TIMEOUT_MS = 15_000;

interface CallContext {
  accessToken?: string;
}

export const link = new OpenAPILink<CallContext>(contract, {
  url: `${host.serverUrl}/api`,
  headers: ({ context }) => (context.accessToken ? { authorization: `Bearer ${context.accessToken}` } : {}),
  fetch: (request, init) => fetch(request, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) }),
});

/** The API with no token, for the calls that get one. */
export const openApi: ContractRouterClient<typeof contract, CallContext> = createORPCClient(link);
