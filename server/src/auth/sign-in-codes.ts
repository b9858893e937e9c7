import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LENGTH } from '@crosslane/core/remote';
import { getDatabaseTime, type Database } from '../database/database.ts';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

/** A code has only a million values, so its hash must be slow. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, HASH_BYTES);
}

/** Returns a new code, which replaces the address's previous one. */
export async function createCode(database: Database, emailHash: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTES);
  const columns = {
    salt,
    codeHash: await hashCode(code, salt),
    attemptCount: 0,
    expiresAt: getDatabaseTime(CODE_LIFETIME_MINUTES * 60),
  };
  await database
    .insertInto('signInCodes')
    .values({ emailHash, ...columns })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(columns))
    .execute();
  return code;
}

/** Returns true at most once for a code. The attempt is counted first, so concurrent guesses share the limit. */
export async function redeemCode(database: Database, emailHash: string, code: string): Promise<boolean> {
  const storedCode = await database
    .updateTable('signInCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .where('expiresAt', '>', getDatabaseTime())
    .returning(['salt', 'codeHash'])
    .executeTakeFirst();
  if (!storedCode || !timingSafeEqual(await hashCode(code, storedCode.salt), storedCode.codeHash)) return false;

  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', storedCode.codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows === 1n;
}
