import type { FileLocation } from '@crosslane/core';
import cors from 'cors';
import express from 'express';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { basename } from 'node:path';
import { WebSocketServer } from 'ws';
import { createRpcConnection } from '../forwarding/rpc.ts';
import { createResourceScope, type ResourceScope } from './resource-scope.ts';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export interface HostServerOptions {
  /** Creates the RPC API of one connection. `scope` and the connection close together. */
  createApi: (scope: ResourceScope) => unknown;
  getFilePath: (location: FileLocation) => string;
}

export interface HostServer {
  /** Ends in a random token. Whoever knows it can read and write this user's files. */
  url: string;
  stop: () => Promise<void>;
}

/** Serves RPC and files on an ephemeral loopback port. */
export async function startHostServer({ createApi, getFilePath }: HostServerOptions): Promise<HostServer> {
  const basePath = `/${randomUUID()}`;
  const app = express().get(`${basePath}/file`, cors({ origin: LOOPBACK_ORIGIN }), (request, response) => {
    const { root, path } = request.query;
    if (typeof root !== 'string' || typeof path !== 'string') return void response.sendStatus(400);
    const filePath = getFilePath({ root, path });
    // As an attachment, a received HTML file cannot run in a page whose URL holds the token.
    response.download(filePath, basename(filePath), { dotfiles: 'allow' }, () => {
      if (!response.headersSent) response.sendStatus(404);
    });
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  const connections = createResourceScope();
  const verifyClient = ({ origin }: { origin?: string }): boolean =>
    origin === undefined || LOOPBACK_ORIGIN.test(origin);
  new WebSocketServer({ server, path: basePath, verifyClient }).on('connection', (socket) => {
    const scope = connections.addResource(createResourceScope());
    scope.addResource({ close: () => socket.terminate() });
    socket.on('close', () => void scope.close());
    socket.on('error', (error) => console.error('dev host connection failed:', error));
    createRpcConnection(socket, createApi(scope));
  });

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${basePath}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await connections.close();
    },
  };
}
