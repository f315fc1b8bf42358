import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

interface Sms {
  to: string;
  body: string;
  headers: IncomingHttpHeaders;
}

/** An SMS gateway on loopback, for one test. It accepts everything until `answer` is replaced. */
export async function startGateway() {
  const gateway = {
    url: '',
    received: [] as Sms[],
    answer: (response: ServerResponse): unknown => response.end(),
  };
  const server = createServer(async (request, response) => {
    gateway.received.push({ ...((await json(request)) as Sms), headers: request.headers });
    gateway.answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  gateway.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`;
  return gateway;
}

/** An SMTP server on loopback, for one test. It takes mail from shop:hunter2. */
export async function startMailServer(options: object = {}) {
  const received: { recipients: string[]; headers: string; body: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _, done) =>
      password === 'hunter2' ? done(null, { user: username }) : done(new Error(`Not ${password}`)),
    async onData(stream, { envelope }, done) {
      const [headers, ...body] = (await text(stream)).split('\r\n\r\n');
      const recipients = envelope.rcptTo.map(({ address }) => address);
      received.push({ recipients, headers, body: body.join('\r\n\r\n') });
      done();
    },
    ...options,
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((closed) => smtp.close(closed)));
  const { port } = smtp.server.address();
  const env = { SMTP_URL: `smtp://shop:hunter2@127.0.0.1:${port}`, MAIL_FROM: 'shop@example.com' };
  return { env, received };
}
