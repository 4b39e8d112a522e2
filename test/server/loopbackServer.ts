import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** A string `body` is sent as it is, and any other as JSON. */
export type Reply =
  | { status: number; body?: unknown; headers?: Record<string, string> }
  | 'no-response'
  | 'connection-reset';

interface RecordedRequest {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
  body: string;
}

const servers: Server[] = [];

/** Answers successive requests with `replies`, and with status 500 after the last one. */
export async function startLoopbackServer(
  ...replies: Reply[]
): Promise<{ url: string; requests: RecordedRequest[] }> {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    const reply = replies.shift() ?? { status: 500 };
    if (reply === 'connection-reset') {
      response.destroy();
    } else if (reply !== 'no-response') {
      response.writeHead(reply.status, reply.headers);
      response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
    }
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

export function stopLoopbackServers(): void {
  for (const server of servers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
}
