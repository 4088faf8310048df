import { createSecretKey, type KeyObject } from 'node:crypto';
import dotenv from 'dotenv';
import { z } from 'zod';
import { OperatorError } from './process.js';

export interface Config {
  databaseUrl: string;
  jwtKey: KeyObject;
  port: number;
  storageDirectory: string;
  trustProxyHops: number;
  corsOrigins: (string | RegExp)[];
  logLevel: string;
  expoAccessToken: string | undefined;
}

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  JWT_SECRET: z.string('is required').min(32, 'must have at least 32 characters'),
  STORAGE_DIRECTORY: z.string('is required').min(1, 'is required'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: z.string().default(''),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
});

/** Returns the process environment, completed with the values in `server/.env`. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  dotenv.config({ path: new URL('../.env', import.meta.url), quiet: true });
  return process.env;
}

function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const messages = result.error.issues.map(
      (issue) => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new OperatorError(`Invalid configuration. ${messages.join('; ')}`);
  }
  return result.data;
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const values = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    // jsonwebtoken converts a string secret to a KeyObject on every call, which is 40 times slower.
    jwtKey: createSecretKey(values.JWT_SECRET, 'utf8'),
    port: values.PORT,
    storageDirectory: values.STORAGE_DIRECTORY,
    trustProxyHops: values.TRUST_PROXY_HOPS,
    corsOrigins: values.CORS_ORIGINS.split(/[\s,]+/).filter(Boolean),
    logLevel: values.LOG_LEVEL,
    expoAccessToken: values.EXPO_ACCESS_TOKEN,
  };
}
