import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

export interface LoadBalancer {
  readonly serverUrl: string;
  /** Applies to new connections. */
  targetUrl: string;
}

/** Forwards loopback TCP connections to one backend instance at a time, until the current test ends. */
export async function startLoadBalancer(targetUrl: string): Promise<LoadBalancer> {
  const clients = new Set<Socket>();
  const server = createServer((client) => {
    const { hostname, port } = new URL(balancer.targetUrl);
    clients.add(client);
    pipeline(client, connect(Number(port), hostname), client, () => clients.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const client of clients) client.destroy();
  });
  const balancer = { serverUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, targetUrl };
  return balancer;
}
