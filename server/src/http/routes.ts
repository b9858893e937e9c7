import {
  codeRequestSchema,
  deviceRegistrationSchema,
  renameRequestSchema,
  verifyRequestSchema,
} from '@crosslane/core/remote';
import { Router } from 'express';
import { authenticateRequest } from '../auth/sessions.ts';
import { deleteAccount, sendSignInCode, signIn } from '../auth/accounts.ts';
import { deleteDevice, listDevices, registerDevice, renameDevice } from '../devices/devices.ts';
import type { Services } from '../services.ts';
import { getIpKey } from './rate-limiter.ts';

const deviceParametersSchema = deviceRegistrationSchema.pick({ deviceId: true });

export function createRouter(services: Services): Router {
  const { database, rateLimiter } = services;
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    const { email } = codeRequestSchema.parse(request.body);
    const ipKey = getIpKey(request.ip);
    await rateLimiter.countRequest('codesPerIp', ipKey);
    await rateLimiter.countRequest('codesPerEmailAndIp', `${email} ${ipKey}`);
    await rateLimiter.countRequest('codesPerEmail', email);
    await sendSignInCode(services, email);
    response.sendStatus(204);
  });

  router.post('/auth/verify', async (request, response) => {
    const body = verifyRequestSchema.parse(request.body);
    await rateLimiter.countRequest('verificationsPerIp', getIpKey(request.ip));
    response.json(await signIn(database, body));
  });

  router.post('/auth/sign-out', async (request, response) => {
    await deleteDevice(database, await authenticateRequest(services, request));
    response.sendStatus(204);
  });

  router.delete('/account', async (request, response) => {
    const { userId } = await authenticateRequest(services, request);
    await deleteAccount(database, userId);
    response.sendStatus(204);
  });

  router.get('/devices', async (request, response) => {
    const { userId } = await authenticateRequest(services, request);
    const devices = await listDevices(database, userId);
    response.json(devices.map(({ record }) => record));
  });

  router.post('/devices', async (request, response) => {
    const session = await authenticateRequest(services, request);
    response.json(await registerDevice(database, session, deviceRegistrationSchema.parse(request.body)));
  });

  router.patch('/devices/:deviceId', async (request, response) => {
    const { userId } = await authenticateRequest(services, request);
    const { deviceId } = deviceParametersSchema.parse(request.params);
    const { name } = renameRequestSchema.parse(request.body);
    response.json(await renameDevice(database, { userId, deviceId }, name));
  });

  router.delete('/devices/:deviceId', async (request, response) => {
    const { userId } = await authenticateRequest(services, request);
    const { deviceId } = deviceParametersSchema.parse(request.params);
    await deleteDevice(database, { userId, deviceId });
    response.sendStatus(204);
  });

  return router;
}
