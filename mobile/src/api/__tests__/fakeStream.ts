/** The server's end of an event stream, for tests that mock `expo/fetch`. */
import { fetch } from 'expo/fetch';

export const connections = [];

/** Every request is accepted, and then says nothing until the test does. */
export function acceptStreams() {
  connections.length = 0;
  fetch.mockReset().mockImplementation(async (url, { headers, signal }) => {
    const chunks = [];
    let wake = () => {};
    const push = (chunk) => {
      chunks.push(chunk);
      wake();
    };
    const write = (value) => push({ done: false, value });
    connections.push({
      url,
      headers,
      signal,
      write,
      send: (event, data) =>
        write(new TextEncoder().encode(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`)),
      end: () => push({ done: true }),
    });
    async function read() {
      if (chunks.length === 0) await new Promise((resolve) => (wake = resolve));
      return chunks.shift();
    }
    return {
      status: 200,
      headers: new Map([['content-type', 'text/event-stream']]),
      body: { getReader: () => ({ read }) },
    };
  });
}
