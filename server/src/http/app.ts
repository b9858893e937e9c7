import express, { type ErrorRequestHandler, type Express } from 'express';
import helmet from 'helmet';
import type { Cluster } from '../cluster/cluster.ts';
import type { Logger } from '../logger.ts';
import type { Services } from '../services.ts';
import { HttpError, toHttpError } from './http-error.ts';
import { createRouter } from './routes.ts';

const MAX_BODY_BYTES = 4 * 1024;

function createErrorMiddleware(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, headers, code, message } = toHttpError(error, logger);
    response.status(status).set(headers).json({ code, message });
  };
}

export function createApp(services: Services, cluster: Cluster): Express {
  const app = express();
  app.set('trust proxy', services.config.trustProxy);
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: MAX_BODY_BYTES }));
  app.get('/health', (_request, response) => {
    response.json({ status: 'ok', instanceId: cluster.getInstanceId() });
  });
  app.use(createRouter(services));
  app.use(() => {
    throw new HttpError('not_found', 'no route matches the request');
  });
  app.use(createErrorMiddleware(services.logger));
  return app;
}
