import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, type World } from './books';
import { answerUrl, authorize, checkAuthorization } from './oauth';
import { findPreference, outcomes, pay, returnUrl } from './payments';
import { isOpen, totalOf } from './preferences';

const wording = {
  es: {
    simulated: 'Mercado Pago simulado: acá no se mueve plata.',
    consent: '¿Autorizás a Wine Events a cobrar en tu cuenta?',
    consentHelp: 'Va a poder crear cobros a tu nombre y consultar sus pagos.',
    authorize: 'Autorizar',
    deny: 'No autorizar',
    choose: 'Elegí cómo termina este pago.',
    approved: 'Aprobar el pago',
    rejected: 'Rechazar el pago',
    in_process: 'Dejarlo pendiente',
    expired: 'Este enlace de pago venció.',
    back: 'Volver al sitio',
  },
  en: {
    simulated: 'Simulated Mercado Pago: no money moves here.',
    consent: 'Allow Wine Events to collect into your account?',
    consentHelp: 'It will be able to create charges in your name and read their payments.',
    authorize: 'Authorize',
    deny: 'Deny',
    choose: 'Choose how this payment ends.',
    approved: 'Approve payment',
    rejected: 'Reject payment',
    in_process: 'Leave pending',
    expired: 'This payment link has expired.',
    back: 'Back to the site',
  },
};

const STYLE = `
:root{color-scheme:light dark}
body{margin:0;font:16px/1.5 system-ui,sans-serif;background:light-dark(#eef3f8,#10161d);color:light-dark(#17222e,#eef3f8)}
header{padding:14px 20px;background:#0a5cad;color:#fff;font-weight:600;text-align:center}
main{box-sizing:border-box;width:min(440px,100% - 32px);margin:32px auto;padding:28px 24px;border-radius:12px;background:light-dark(#fff,#1b2530)}
h1{margin:0 0 8px;font-size:22px;line-height:1.3;overflow-wrap:anywhere}strong{font-size:34px}
form{display:grid;gap:12px}
button{min-height:52px;border:1px solid;border-radius:8px;background:none;color:light-dark(#0a5cad,#8cc4ff);font:600 16px system-ui;cursor:pointer}
button:first-child{border:0;background:#0a5cad;color:#fff}
a{display:block;margin-top:12px;padding:12px;text-align:center;color:inherit}`;

type Form = { Querystring: Record<string, string | undefined>; Body: { choice?: string } };
type Words = (typeof wording)['es'];

function sendPage(
  request: FastifyRequest,
  reply: FastifyReply,
  content: (words: Words) => string,
): FastifyReply {
  const language = request.headers['accept-language']?.startsWith('en') ? 'en' : 'es';
  const words = wording[language];
  return reply.type('text/html; charset=utf-8').send(`<!doctype html><html lang="${language}">
<meta name="viewport" content="width=device-width,initial-scale=1"><title>${words.simulated}</title><style>${STYLE}</style>
<header>${words.simulated}</header><main>${content(words)}</main></html>`);
}

function choices(words: Words, names: readonly (keyof Words)[]): string {
  return `<form method="post">${names.map((name) => `<button name="choice" value="${name}">${words[name]}</button>`).join('')}</form>`;
}

/** The consent page and the hosted checkout. Leaving a payment pending overrides `binary_mode` on purpose. */
export function mountPages(app: FastifyInstance, world: World): void {
  app.get<Form>('/authorization', (request, reply) => {
    checkAuthorization(world, request.query);
    return sendPage(
      request,
      reply,
      (words) =>
        `<h1>${words.consent}</h1><p>${words.consentHelp}</p>${choices(words, ['authorize', 'deny'])}`,
    );
  });
  app.post<Form>('/authorization', ({ query, body }, reply) => {
    checkAuthorization(world, query);
    return reply.redirect(
      body.choice === 'authorize'
        ? authorize(world, query).redirectUrl
        : answerUrl(world, query, { error: 'access_denied' }),
      303,
    );
  });

  app.get<Form>('/checkout/v1/redirect', (request, reply) => {
    const preference = findPreference(world, request.query.pref_id);
    const total = totalOf(preference).toLocaleString('es-AR', { style: 'currency', currency: 'ARS' });
    return sendPage(
      request,
      reply,
      (
        words,
      ) => `<h1>${escapeHtml(preference.items.map(({ title }) => title).join(', '))}</h1><strong>${total}</strong>
${isOpen(world, preference) ? `<p>${words.choose}</p>${choices(words, outcomes)}` : `<p>${words.expired}</p>`}
<a href="${escapeHtml(returnUrl(preference))}">${words.back}</a>`,
    );
  });
  app.post<Form>('/checkout/v1/redirect', async ({ query, body }, reply) => {
    const preference = findPreference(world, query.pref_id);
    const outcome = outcomes.find((name) => name === body.choice);
    if (!outcome) throw new ApiError(400, 'bad_request');
    return reply.redirect(
      isOpen(world, preference) ? (await pay(world, preference, outcome)).redirectUrl : preference.init_point,
      303,
    );
  });
}
