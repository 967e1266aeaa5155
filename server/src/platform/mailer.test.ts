import getPort from 'get-port';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { buyTickets, createEvent, createOrganizer, createUser, signUpInput } from '../../test/builders';
import { decodeQr } from '../../test/decode-qr';
import { useStack } from '../../test/use-stack';

const received = [];
let refusals = 0;
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  closeTimeout: 100,
  onAuth: ({ username, password }, _session, done) =>
    done(password === 'p@ss' ? null : new Error('wrong password'), { user: username }),
  onMailFrom: (_address, _session, done) =>
    done(refusals-- > 0 ? Object.assign(new Error('try later'), { responseCode: 451 }) : null),
  onData: (stream, { envelope }, done) =>
    simpleParser(stream).then((mail) => {
      received.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
      done();
    }),
});
const port = await getPort();
smtp.listen(port, '127.0.0.1');
afterAll(() => smtp.close());
const stack = useStack({
  config: { smtp: { url: `smtp://wine:p%40ss@127.0.0.1:${port}`, from: 'Wine Events <hola@example.com>' } },
});

async function lastMailTo(email) {
  await stack.catchUp();
  return received.findLast(({ recipients }) => recipients.join() === email);
}
const overSmtp = Object.create(stack, {
  codeFor: { value: async (email) => (await lastMailTo(email)).text.match(/^\d{6}$/m)[0] },
});

test("tickets arrive over SMTP with a QR that decodes, the event's local time, and markup as plain text", async () => {
  const title = '<b>Malbec</b> & "Cía"\r\nBcc: spy@example.com';
  const event = await createEvent(stack, await createOrganizer(overSmtp), {
    title,
    startsAt: '2099-03-14T00:30:00Z',
    endsAt: '2099-03-14T03:00:00Z',
  });
  const buyer = await createUser(overSmtp, { language: 'es' });
  const tickets = await buyTickets(stack, buyer, event, 2);

  const mail = await lastMailTo(buyer.email);
  expect(mail.subject).toBe('Tus entradas para <b>Malbec</b> & "Cía" Bcc: spy@example.com');
  expect(mail.html).toContain('&lt;b&gt;Malbec&lt;/b&gt;');
  expect(mail.html).not.toContain('<b>');
  expect(mail.text).toMatch(/viernes, 13 de marzo de 2099.*21:30/);
  expect(mail.text).toContain('BEBER CON MODERACIÓN');
  const decoded = await Promise.all(mail.attachments.map(({ content }) => decodeQr(content)));
  expect(decoded.sort()).toEqual(tickets.map(({ qrPayload }) => qrPayload).sort());
});

test('mail that the server turns away is sent again', async () => {
  refusals = 1;
  const input = signUpInput();
  await stack.api.accounts.signUp(input);
  expect(await lastMailTo(input.email)).toBeUndefined();
  await expect
    .poll(() => lastMailTo(input.email), { timeout: 40_000, interval: 500 })
    .toMatchObject({ subject: 'Confirm your account' });
});
