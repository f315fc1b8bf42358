import { SendError, type SendOptions } from './sender';

interface SmsGateway {
  url: string;
  authorization: string | undefined;
}

export async function sendSms(
  { url, authorization }: SmsGateway,
  to: string,
  body: string,
  { id, signal }: SendOptions,
): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'idempotency-key': id,
      ...(authorization && { authorization }),
    },
    body: JSON.stringify({ to, body }),
    // Following one would turn the request into a GET, and count a sign-in page as success.
    redirect: 'manual',
    signal,
  }).catch((error: Error) => {
    throw new SendError('The SMS gateway could not be reached', { cause: error.cause });
  });
  response.body?.cancel().catch(() => {});
  if (!response.ok) throw new SendError(`The SMS gateway refused it (HTTP ${response.status})`);
}
