import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { createMailer } from './auth/mailer.ts';
import { joinCluster } from './cluster/cluster.ts';
import { createDatabase, createPool } from './database/database.ts';
import { migrateDatabase } from './database/migrations.ts';
import { createApp } from './http/app.ts';
import { createRateLimiter } from './http/rate-limiter.ts';
import { createUpgradeHandler } from './http/upgrade-handler.ts';
import { createRelay } from './relay/relay.ts';
import { createSignalingHub } from './signaling/signaling-hub.ts';
import type { ServerConfig } from './config.ts';
import type { Logger } from './logger.ts';
import type { Services } from './services.ts';

const SHUTDOWN_TIMEOUT_MS = 8_000;
const TCP_KEEP_ALIVE_DELAY_MS = 30_000;

export interface RunningServer {
  /** Closes the WebSockets, finishes pending requests and withdraws this instance's presence. Idempotent. */
  stop(): Promise<void>;
}

async function closeHttpServer(server: Server): Promise<void> {
  const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearTimeout(timer);
}

/** Migrates the database, then serves HTTP, signaling and the relay on one port. */
export async function startServer(config: ServerConfig, logger: Logger): Promise<RunningServer> {
  // Releases resources in reverse order: on `stop`, or when a later step of the start fails.
  const resources = new AsyncDisposableStack();
  try {
    const pool = createPool(config.databaseUrl, logger);
    const database = createDatabase(pool);
    resources.defer(() => database.destroy());
    await migrateDatabase(database);

    const mailer = createMailer(config, logger);
    resources.defer(() => mailer.close());
    const services: Services = { config, database, logger, mailer, rateLimiter: createRateLimiter(pool) };
    const relay = createRelay();
    const hub = createSignalingHub(services, relay);
    const cluster = await joinCluster(services, hub);
    resources.defer(() => cluster.leave());

    const httpOptions = { keepAlive: true, keepAliveInitialDelay: TCP_KEEP_ALIVE_DELAY_MS };
    const httpServer = createServer(httpOptions, createApp(services, cluster));
    const upgradeHandler = createUpgradeHandler(services, { cluster, hub, relay });
    httpServer.on('upgrade', upgradeHandler.handleUpgrade);
    await once(httpServer.listen(config.port, config.host), 'listening');
    resources.defer(() => closeHttpServer(httpServer));
    resources.defer(() => hub.closeConnections());
    resources.defer(() => upgradeHandler.close());
    logger.info({ address: httpServer.address() }, 'server started');
  } catch (error) {
    await resources.disposeAsync();
    throw error;
  }
  return { stop: () => resources.disposeAsync() };
}
