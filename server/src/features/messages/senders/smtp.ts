import { Socket } from 'node:net';
import { createTransport } from 'nodemailer';
import { SendError, type SendOptions } from './sender';

interface MailServer {
  url: string;
  from: string;
}

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

export async function sendMail(
  { url, from }: MailServer,
  to: string,
  body: string,
  { id, subject, signal }: SendOptions,
): Promise<void> {
  const { password, hostname } = new URL(url);
  const transport = createTransport({
    url,
    // A password never crosses a network in the clear.
    requireTLS: password !== '' && !THIS_MACHINE.includes(hostname),
    // Nodemailer takes no signal, but fails the send when its socket is closed.
    socket: new Socket({ signal }).on('error', () => {}),
  });
  await transport
    .sendMail({
      from,
      to: { name: '', address: to },
      subject,
      text: body,
      messageId: `<${id}@${from.split('@')[1]}>`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    })
    .catch((cause: { responseCode?: number }) => {
      throw new SendError(
        cause.responseCode
          ? `The mail server refused it (code ${cause.responseCode})`
          : 'The mail server could not be reached',
        { cause },
      );
    });
}
