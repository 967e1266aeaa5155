import cookie from '@fastify/cookie';
import { OpenAPIHandler } from '@orpc/openapi/fastify';
import { type AnyRouter, ORPCError, ValidationError } from '@orpc/server';
import { isErrorCode, toProblem } from '@wine/contract';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import type { Call } from './api';
import type { Context } from './context';
import { type Refusal, refusal } from './errors';
import { describeApi } from './openapi';

const BODY_LIMIT_BYTES = 128 * 1024;

function invalidInput({ issues }: ValidationError): Refusal {
  const fields = issues.toReversed().map(({ path = [], message }) => {
    const steps = path.map((step) => (typeof step === 'object' ? step : { key: step }));
    const isAbsent = (steps.at(-1) as { value?: unknown } | undefined)?.value === undefined;
    return [steps.map(({ key }) => String(key)).join('.'), isAbsent ? 'required' : toProblem(message)];
  });
  return refusal('INVALID_INPUT', { fields: Object.fromEntries(fields) });
}

/** The one place where anything thrown becomes an error of the contract. */
function toRefusal(ctx: Context, error: unknown): Refusal {
  if (error instanceof ORPCError && isErrorCode(error.code)) return error as Refusal;
  if (error instanceof ORPCError && error.code === 'BAD_REQUEST') {
    return error.cause instanceof ValidationError ? invalidInput(error.cause) : refusal('INVALID_INPUT');
  }
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) return refusal('TOO_LARGE');
  if (statusCode === 404) return refusal('NOT_FOUND');
  if (statusCode < 500) return refusal('INVALID_INPUT');
  ctx.log.error({ err: error }, 'a request failed');
  return refusal('INTERNAL_ERROR');
}

export function sendRefusal(reply: FastifyReply, error: Refusal): FastifyReply {
  return reply.status(error.status).send(error.toJSON());
}

export async function createHttp(ctx: Context, router: AnyRouter): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: ctx.config.trustedProxies,
    requestTimeout: 300_000,
  });
  // With JSON alone, another site's form cannot post here.
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler((error, _request, reply) => sendRefusal(reply, toRefusal(ctx, error)));
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'cache-control': 'no-store',
    });
    done();
  });
  await app.register(cookie, { hook: false });

  const handler = new OpenAPIHandler<Call>(router, {
    interceptors: [
      ({ next }) =>
        next().catch((error: unknown) => {
          throw toRefusal(ctx, error instanceof URIError ? refusal('NOT_FOUND') : error);
        }),
    ],
  });
  app.all('/api/*', async (request, reply) => {
    const { matched } = await handler.handle(request, reply, {
      prefix: '/api',
      context: { ctx, request, reply },
    });
    return matched ? reply : sendRefusal(reply, refusal('NOT_FOUND'));
  });

  let document: ReturnType<typeof describeApi> | undefined;
  app.get('/api/openapi.json', () => {
    document ??= describeApi();
    return document;
  });
  return app;
}
