import { APP_SCHEME } from '@wine/contract';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

/** Mercado Pago returns only to https addresses, so phones land on this page, which reopens the app. */
export function sendReturnPage(reply: FastifyReply, screen: string): FastifyReply {
  const link = escapeHtml(`${APP_SCHEME}:/${screen}`);
  const isEnglish = reply.request.headers['accept-language']?.startsWith('en');
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(`<!doctype html>
<html lang="${isEnglish ? 'en' : 'es'}"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta http-equiv="refresh" content="0;url=${link}"><title>Wine Events</title>
<body style="margin:0;min-height:100vh;display:grid;place-content:center;text-align:center;background:#faf6ef;color:#1f1719">
<h1 style="font:600 26px Georgia,serif">Wine Events</h1>
<a href="${link}" style="padding:16px 28px;border-radius:12px;background:#6d1a3c;color:#fff;font:600 16px sans-serif;text-decoration:none">${isEnglish ? 'Back to the app' : 'Volver a la app'}</a>
</body></html>`);
}

/** The named parameters of a request's query, as `?a=1&b=2`. */
export function passQuery(query: unknown, names: string[]): string {
  const kept = Object.entries(query as Record<string, string>).filter(([name]) => names.includes(name));
  return kept.length > 0 ? `?${new URLSearchParams(kept)}` : '';
}
