import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';

export interface RawRequest {
  method?: string;
  path: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

/** Unlike fetch, sends the path and headers as given, and leaves the reply's bytes as they came. */
export async function rawRequest(url: string, { body, ...options }: RawRequest) {
  const sending = request(url, options);
  if (body !== undefined) sending.setHeader('content-length', Buffer.byteLength(body));
  // A server may refuse a body and hang up before it is all sent.
  sending.on('error', () => {}).end(body);
  const [response] = (await once(sending, 'response')) as [IncomingMessage];
  const { statusCode: status, headers } = response;
  if (headers['content-type']?.startsWith('text/event-stream')) {
    response.destroy();
    return { status, headers, bytes: Buffer.alloc(0), text: '' };
  }
  const bytes = await buffer(response);
  return { status, headers, bytes, text: bytes.toString() };
}
