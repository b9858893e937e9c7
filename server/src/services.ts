import type { Mailer } from './auth/mailer.ts';
import type { ServerConfig } from './config.ts';
import type { Database } from './database/database.ts';
import type { RateLimiter } from './http/rate-limiter.ts';
import type { Logger } from './logger.ts';

export interface Services {
  config: ServerConfig;
  database: Database;
  logger: Logger;
  mailer: Mailer;
  rateLimiter: RateLimiter;
}
