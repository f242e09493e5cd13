import { z } from 'zod';
import { SetupError } from '../platform/setup-error';

export type Environment = Record<string, string | undefined>;

const text = z.string();
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const webAddress = (example: string) =>
  address(/^https?$/, example).transform((url) => url.replace(/\/+$/, ''));
const port = text
  .refine((value) => /^\d+$/.test(value) && Number(value) <= 65_535, 'must be a number up to 65535')
  .transform(Number);
const profileId = text.regex(/^\d+$/, 'must be a number');
const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const database = {
  DATABASE_URL: text.regex(
    /^postgres(ql)?:\/\//,
    'must be an address such as postgres://user:password@127.0.0.1/market',
  ),
};

const server = {
  ...database,
  PUBLIC_URL: webAddress('https://market.example.com').refine(
    (url) => /^https?:\/\/[^/?#]+$/.test(url),
    'must have no path',
  ),
  SECRET: text.min(32, 'must have at least 32 characters (openssl rand -hex 32)'),
  HOST: text.default('127.0.0.1'),
  PORT: port.default(3000),
  METRICS_PORT: port.optional(),
  TRUSTED_PROXIES: text
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (entries) => entries.every((entry) => network.safeParse(entry).success),
      'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
    )
    .default([]),
  FILES_DIR: text.default('uploads'),
  // Every visitor is sent this token, so a secret one must never get through.
  MAPBOX_TOKEN: text.startsWith('pk.', 'must be a public token, which starts with pk.').optional(),
  NOMINATIM_URL: webAddress('http://127.0.0.1:8080').optional(),
};

/** Each service is optional, but one of its variables calls for the rest. */
const services = {
  smtp: {
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    SMTP_FROM: text.includes('@', 'must hold an email address'),
  },
  kannel: {
    KANNEL_URL: webAddress('http://127.0.0.1:13013/cgi-bin/sendsms'),
    KANNEL_USERNAME: text,
    KANNEL_PASSWORD: text,
    KANNEL_FROM: text,
  },
  s3: {
    S3_BUCKET_URL: webAddress('https://s3.example.com/market'),
    S3_REGION: text.default('us-east-1'),
    S3_ACCESS_KEY_ID: text,
    S3_SECRET_ACCESS_KEY: text,
  },
  payTabsJordan: { PAYTABS_JO_PROFILE_ID: profileId, PAYTABS_JO_SERVER_KEY: text },
  payTabsEgypt: { PAYTABS_EG_PROFILE_ID: profileId, PAYTABS_EG_SERVER_KEY: text },
  chargily: {
    CHARGILY_SECRET_KEY: text,
    CHARGILY_URL: webAddress('https://pay.chargily.net/test/api/v2').optional(),
  },
};

type Values<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>;
type Services = typeof services;
export type LiveSettings = Values<typeof server> & {
  [Name in keyof Services]?: Values<Services[Name]>;
};

/** Names variables and never their values, which may be passwords. */
function problemsIn(env: Environment, shape: z.ZodRawShape): string[] {
  const issues = z.object(shape).safeParse(env).error?.issues ?? [];
  return issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${env[name] === undefined ? 'is missing' : message}`;
  });
}

export function readDatabaseUrl(env: Environment): string {
  const [problem] = problemsIn(env, database);
  if (problem) throw new SetupError(`${problem}. Set it in the environment or in .env.`);
  return z.object(database).parse(env).DATABASE_URL;
}

/** Gives live mode's settings, or refuses with everything that is wrong with them. */
export function readSettings(env: Environment): LiveSettings {
  const wanted: [string, z.ZodRawShape][] = Object.entries(services).filter(([, shape]) =>
    Object.keys(shape).some((name) => env[name] !== undefined),
  );
  const shapes = [server, ...wanted.map(([, shape]) => shape)];
  const problems = shapes.flatMap((shape) => problemsIn(env, shape));
  if (!wanted.some(([name]) => name === 'smtp' || name === 'kannel')) {
    problems.push('SMTP_URL or KANNEL_URL is missing: sign-in codes need at least one');
  }
  if (problems.length > 0) {
    const heading = 'Live mode cannot start. Fix these in the environment or in .env:';
    throw new SetupError([heading, ...problems].join('\n  '));
  }
  const configured = wanted.map(([name, shape]) => [name, z.object(shape).parse(env)]);
  return { ...z.object(server).parse(env), ...Object.fromEntries(configured) };
}
