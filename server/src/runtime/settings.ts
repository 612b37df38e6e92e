import path from 'node:path';
import {z} from 'zod';
import {StartupError} from './StartupError';

export type Settings = {
  secret: string;
  mediaDirectory: string;
  host: string;
  port: number;
  trustedProxies: string[];
};

const proxyAddressSchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])
  // Trusting every address would let any client choose its own.
  .refine(address => !address.endsWith('/0'));

const variableSchemas = {
  DATABASE_URL: z
    .url({protocol: /^postgres(ql)?$/})
    .describe('a postgres:// address'),
  SMTP_URL: z
    .url({protocol: /^smtps?$/, hostname: /./})
    .describe('an smtp:// or smtps:// address'),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]+@[^\r\n]+$/)
    .describe('an e-mail address'),
  HALQA_SECRET: z
    .string()
    .min(32)
    .describe('a secret of 32 characters or more'),
  MEDIA_DIR: z.string().describe('the directory for uploaded files'),
  HOST: z.string().default('127.0.0.1').describe('an address to listen on'),
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65_535)
    .default(4000)
    .describe('a port number'),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddressSchema))
    .default([])
    .describe('"loopback" or a comma-separated list of proxy addresses'),
};
type VariableSchemas = typeof variableSchemas;

export function readVariable<Name extends keyof VariableSchemas>(
  environment: NodeJS.ProcessEnv,
  name: Name,
) {
  const schema = variableSchemas[name];
  const result = schema.safeParse(environment[name]?.trim() || undefined);
  if (!result.success) {
    throw new StartupError(`${name} must be set to ${schema.description}.`);
  }
  return result.data as z.output<VariableSchemas[Name]>;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return {
    secret: readVariable(environment, 'HALQA_SECRET'),
    mediaDirectory: path.resolve(readVariable(environment, 'MEDIA_DIR')),
    host: readVariable(environment, 'HOST'),
    port: readVariable(environment, 'PORT'),
    trustedProxies: readVariable(environment, 'TRUST_PROXY'),
  };
}
