import { serverUrlSchema, stunUrlSchema } from '@crosslane/core/remote';
import { z } from 'zod';

const DEFAULT_PORT = 8080;

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

const integerSchema = z.string().regex(/^\d+$/, 'must be a non-negative integer').transform(Number);
const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  HOST: z.string().optional(),
  PORT: integerSchema.pipe(z.number().max(65_535)).default(DEFAULT_PORT),
  PUBLIC_URL: serverUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  STUN_URLS: z.string().transform(splitList).pipe(z.array(stunUrlSchema)).default([]),
  TRUST_PROXY: z
    .union([integerSchema, z.string().transform(splitList).pipe(z.array(proxyAddressSchema))], {
      error: 'must be a proxy count, or a list of proxy addresses and subnets',
    })
    .default(0),
});

export interface ServerConfig {
  databaseUrl: string;
  /** Undefined binds every interface. */
  host: string | undefined;
  port: number;
  /** The address of this instance alone. Relay tickets name it. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  stunUrls: string[];
  /** The value of Express's `trust proxy` setting. */
  trustProxy: number | string[];
}

export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/** An empty variable counts as unset. Throws a `ConfigError` that names every invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, text]) => text)),
  );
  if (!result.success) throw new ConfigError(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  const { data } = result;
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    stunUrls: data.STUN_URLS,
    trustProxy: data.TRUST_PROXY,
  };
}
