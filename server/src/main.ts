import { ConfigError, parseConfig } from './config.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';

const logger = createLogger();

function exitWithError(error: unknown): never {
  if (error instanceof ConfigError) console.error(error.message);
  else logger.fatal({ err: error }, 'server failed');
  process.exit(1);
}

try {
  const server = await startServer(parseConfig(process.env), logger);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop().catch(exitWithError));
} catch (error) {
  exitWithError(error);
}
