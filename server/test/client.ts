import { createORPCClient } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { type ApiClient, contract } from '@wine/contract';

export function createClient(url: string, accessToken?: () => Promise<string>): ApiClient {
  const headers = async () => (accessToken ? { authorization: `Bearer ${await accessToken()}` } : {});
  return createORPCClient(new OpenAPILink(contract, { url: `${url}/api`, headers }));
}
