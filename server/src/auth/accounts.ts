import type { VerifyRequest, VerifyResponse } from '@crosslane/core/remote';
import type { Database } from '../database/database.ts';
import { linkDevice } from '../devices/devices.ts';
import { HttpError } from '../http/http-error.ts';
import { createToken, getSha256 } from '../secrets.ts';
import type { Services } from '../services.ts';
import { createCode, redeemCode } from './sign-in-codes.ts';

export async function sendSignInCode({ database, mailer }: Services, email: string): Promise<void> {
  await mailer.sendCode(email, await createCode(database, getSha256(email)));
}

/** Creates the account on first use. Only the hash of the address is stored. */
export async function signIn(database: Database, { email, code, device }: VerifyRequest): Promise<VerifyResponse> {
  const emailHash = getSha256(email);
  if (!(await redeemCode(database, emailHash, code))) throw new HttpError('invalid_code', 'code is wrong or expired');

  const { userId } = await database
    .insertInto('users')
    .values({ emailHash })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet({ emailHash }))
    .returning('userId')
    .executeTakeFirstOrThrow();
  const sessionToken = createToken();
  await linkDevice(database, userId, device, getSha256(sessionToken));
  return { userId, sessionToken };
}

/** The deletion cascades to the devices, which revokes their tokens. */
export async function deleteAccount(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('userId', '=', userId).execute();
}
