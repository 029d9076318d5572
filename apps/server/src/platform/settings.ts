import { accessSync, constants } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { citySettingsSchema, districtsSetting, SAMPLE_CITY } from './city-settings';
import { OperatorError } from './problem';
import { readTexts } from './texts-file';

export type Mode = 'start' | 'demo';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1'];
const LOOPBACK_HOSTS = [...LOOPBACK_ADDRESSES, 'localhost'];

const wholeNumber = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address', abort: true });

const feedAddress = webAddress
  .refine((url) => !new URL(url).username, 'must not hold a user name; put a key in its query instead')
  .optional();

const commaList = z.string().transform((list) => list.split(',').map((entry) => entry.trim()));

const readableFile = z.string().superRefine((path, context) => {
  try {
    accessSync(path, constants.R_OK);
  } catch {
    context.addIssue({ code: 'custom', message: `cannot read the file ${path}` });
  }
});

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress
    .refine((url) => new URL(url).pathname === '/', 'must have no path, such as https://guide.example')
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUST_PROXY: commaList
    .refine(
      (list) => list.every((entry) => isIP(entry.replace(/\/\d+$/, ''))),
      "must list the proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
    )
    .optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  S3_URL: webAddress.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  BACKOFFICE_KEY: z
    .string()
    .min(32, 'must be at least 32 characters. In .env, put a value that holds a # in quotes.')
    .optional(),
  PREVIOUS_CURRENCY: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code, such as EUR')
    .optional(),
  APP_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'must be an identifier such as org.cityguide.app')
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: commaList
    .transform((list) => list.map((entry) => entry.toUpperCase()))
    .refine(
      (list) => list.every((entry) => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/.test(entry)),
      'must list SHA-256 fingerprints, each 32 pairs of hex digits with colons between',
    )
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
  CITY_DISTRICTS: districtsSetting.optional(),
  DEMO_ADS: wholeNumber(0, 1_000_000).default(300),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: z.email('must be an email address').optional(),
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  SITE_NAME: z.string().max(60, 'must be at most 60 characters').optional(),
  SITE_LOGO: readableFile.optional(),
  TEXTS_FILE: z.string().optional(),
  TERMS_FILE: readableFile.optional(),
  CONTACT_FILE: readableFile.optional(),
  CINEMA_SECRET: z
    .string()
    .regex(
      /^whsec_(?:[A-Za-z0-9+/]{4}){8,}(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/,
      'must be whsec_ and at least 24 random bytes in base64',
    )
    .optional(),
  FEED_URL: feedAddress,
  NEWS_FEED_URL: feedAddress,
  FEED_PULL_MINUTES: wholeNumber(1, 1440).default(15),
  FEED_TIMEOUT_SECONDS: wholeNumber(1, 300).default(30),
});

function crossFaults(env: Record<string, string | undefined>, mode: Mode): string[] {
  const missingKeys = ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'].filter((name) => env.S3_URL && !env[name]);
  const strayCity = Object.keys(citySettingsSchema.in.shape).filter((name) => env[name] && !env.CITY_NAME);
  const isExposedDemo = mode === 'demo' && env.HOST && !LOOPBACK_HOSTS.includes(env.HOST);
  const lacksAppId = (env.APPLE_TEAM_ID ?? env.ANDROID_CERT_SHA256) && !env.APP_ID;
  return [
    ...(lacksAppId ? ['APP_ID: is required once APPLE_TEAM_ID or ANDROID_CERT_SHA256 is set'] : []),
    ...missingKeys.map((name) => `${name}: is required once S3_URL is set`),
    ...strayCity.map((name) => `${name}: has no effect until CITY_NAME is set`),
    ...(isExposedDemo ? ['HOST: the demo listens on loopback only'] : []),
  ];
}

/** Validates the environment, and stops with every wrong setting's name and cause. Empty means unset. */
export function readSettings(mode: Mode, environment: Record<string, string | undefined>) {
  const env = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const general = environmentSchema.safeParse(env);
  const city = env.CITY_NAME ? citySettingsSchema.safeParse(env) : undefined;
  const wording = readTexts((city?.data ?? SAMPLE_CITY).locale, city?.error ? undefined : env.TEXTS_FILE);
  const faults = [...(general.error?.issues ?? []), ...(city?.error?.issues ?? [])]
    .map((issue) => `${String(issue.path[0])}: ${issue.message}`)
    .concat(
      crossFaults(env, mode),
      wording.faults.map((fault) => `TEXTS_FILE: ${fault}`),
    );
  if (!general.success || faults.length > 0) {
    throw new OperatorError(['These settings are wrong:', ...new Set(faults)].join('\n  '));
  }
  const isDemo = mode === 'demo';
  const { HOST, PUBLIC_URL, TRUST_PROXY } = general.data;
  // The server speaks no TLS, so on loopback an https address can reach it only through a proxy on this machine.
  const hasLocalProxy = LOOPBACK_HOSTS.includes(HOST) && PUBLIC_URL?.startsWith('https:');
  const districts = general.data.CITY_DISTRICTS;
  return {
    ...general.data,
    TRUST_PROXY: TRUST_PROXY ?? (hasLocalProxy ? LOOPBACK_ADDRESSES : undefined),
    DATA_DIR: resolve(general.data.DATA_DIR ?? (isDemo ? 'demo-data' : 'data')),
    isDemo,
    texts: wording.texts,
    city: { ...(city?.data ?? SAMPLE_CITY), ...(districts && { districts }) },
  };
}

export type Settings = ReturnType<typeof readSettings>;
