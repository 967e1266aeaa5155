import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors';
import { sendRefusal } from './http';

/** Files whose names hold a hash of their content. */
const IMMUTABLE = /^\/(_expo|assets)\//;

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(async (web) => {
    await web.register(staticFiles, { root, preCompressed: true, cacheControl: false, dotfiles: 'allow' });
    web.addHook('onSend', async (request, reply) => {
      const isImmutable = reply.statusCode < 400 && IMMUTABLE.test(request.url);
      reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    // The app routes in the browser, so any address that is not a file's gets its one page.
    web.setNotFoundHandler((request, reply) => {
      const isScreen = ['GET', 'HEAD'].includes(request.method) && !/^[^?]*\.\w+(\?|$)/.test(request.url);
      return isScreen ? reply.sendFile('index.html') : sendRefusal(reply, notFound());
    });
  });
}
