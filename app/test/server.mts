import {
  buyTickets,
  createEvent,
  createOrganizer,
  createUser,
  createVenue,
  drawPicture,
} from '@wine/server/test/builders';
import { startStack } from '@wine/server/test/stack';
import Fastify from 'fastify';

/* The real server for the phone tests, and a back door through which they play the other people. */

const stack = await startStack();
const users = new Map();

const actions = {
  async createUser(isOrganizer) {
    const user = await (isOrganizer ? createOrganizer : createUser)(stack);
    users.set(user.email, user);
    return { email: user.email, password: user.password };
  },
  createEvent: (email, options) => createEvent(stack, users.get(email), options),
  buyTickets: (email, event, quantity) => buyTickets(stack, users.get(email), event, quantity),
  callAs: (email, area, name, input) => users.get(email).api[area][name](input),
  createVenue: (email, options) => createVenue(stack, users.get(email), options),
  isRegistered: async (token) =>
    (await stack.ctx.db.selectFrom('devices').selectAll().where('token', '=', token).execute()).length > 0,
  pushesTo: (token) => stack.catchUp().then(() => stack.expoPush.delivered.filter(({ to }) => to === token)),
  codeFor: stack.codeFor,
  pay: stack.mercadoPago.pay,
  authorize: stack.mercadoPago.authorize,
  picture: async () => [...(await drawPicture().toBuffer())],
};

const backstage = Fastify().post('/:action', async ({ params, body }) => ({
  result: await actions[params.action](...body),
}));
process.send({ apiUrl: stack.url, backstageUrl: await backstage.listen({ host: '127.0.0.1', port: 0 }) });
process.on('disconnect', () => stack.stop().then(() => process.exit()));
