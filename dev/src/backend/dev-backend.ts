import type { AccountService } from '@crosslane/core';
import { createLogger, parseConfig, startServer, type RunningServer } from '@crosslane/server';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases.ts';
import { findFreePort } from './free-port.ts';
import { startMailSink, type MailSink } from './mail-sink.ts';

export interface DevBackendOptions {
  /** Default: a free port. */
  port?: number;
  /** This computer's private IPv4 address, which makes the backend reachable for a phone. Default: loopback only. */
  lanAddress?: string;
  databaseUrl?: string;
  /** Overrides for the server's environment variables. */
  environment?: Record<string, string>;
  onCode?: (email: string, code: string) => void;
  /** Receives every log line. Default: warnings and errors go to standard output. */
  onLogLine?: (line: string) => void;
}

export interface DevBackend {
  readonly serverUrl: string;
  readonly databaseUrl: string;
  /** The server's environment variables. */
  readonly environment: Record<string, string>;
  readonly mailSink: MailSink;
  /** Signs in through the real endpoints, with the code from the mail sink. */
  signIn(account: AccountService, email: string): Promise<void>;
  /** Simulates an outage until `startServer`. */
  stopServer(): Promise<void>;
  startServer(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts the real server in this process, with a mail sink. Rejects when PostgreSQL is unreachable. */
export async function startDevBackend(options: DevBackendOptions = {}): Promise<DevBackend> {
  const { databaseUrl = getDevDatabaseUrl(), lanAddress, onLogLine } = options;
  await createDatabaseIfMissing(databaseUrl);
  const mailSink = await startMailSink(options.onCode);
  const port = options.port || (await findFreePort());
  const serverUrl = `http://${lanAddress ?? '127.0.0.1'}:${port}`;
  const environment = {
    DATABASE_URL: databaseUrl,
    HOST: lanAddress ? '0.0.0.0' : '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: serverUrl,
    SMTP_URL: mailSink.smtpUrl,
    MAIL_FROM: 'Crosslane <sign-in@crosslane.test>',
    ...options.environment,
  };
  const logger = createLogger(onLogLine && { write: onLogLine });
  if (!onLogLine) logger.level = 'warn';
  let server: RunningServer | undefined;

  const backend: DevBackend = {
    serverUrl,
    databaseUrl,
    environment,
    mailSink,
    async signIn(account, email) {
      await account.requestCode(email);
      await account.verifyCode(email, mailSink.getLatestCode(email));
    },
    async startServer() {
      server = await startServer(parseConfig(environment), logger);
    },
    async stopServer() {
      await server?.stop();
    },
    async stop() {
      await backend.stopServer();
      await mailSink.stop();
    },
  };
  try {
    await backend.startServer();
  } catch (error) {
    await backend.stop();
    throw error;
  }
  return backend;
}
