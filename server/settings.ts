import { existsSync } from 'node:fs';
import { z } from 'zod';
import { subnetList } from './http/networks';
import { StartupError } from './startup';

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const PORT_RULE = 'must be a whole number from 1 to 65535';

const subnet = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

export const settingsSchema = z.object({
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@localhost:5432/ladewell'),
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(1, PORT_RULE)
    .max(65_535, PORT_RULE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: url(/^https?$/, 'https://moves.example.com').optional(),
  SMTP_URL: url(/^smtps?$/, 'smtp://user:password@mail.example.com:587'),
  MAIL_FROM: z
    .string('must be an e-mail address such as moves@example.com')
    .includes('@', 'must be an e-mail address such as moves@example.com'),
  MEDIA_DIR: z.string().default('.data/media'),
  S3_ENDPOINT: url(/^https?$/, 'https://s3.example.com').optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  CHROMIUM_PATH: z.string().optional(),
  OPEN_SIGNUP: z.stringbool('must be true or false').default(false),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (entries) => z.array(subnet).safeParse(entries).success,
      'must list addresses or subnets, such as 127.0.0.1,10.0.0.0/8',
    )
    .transform(subnetList)
    .optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The environment wins over `.env`. An empty value counts as not given. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  const given = Object.entries(process.env).filter(([, value]) => value?.trim());
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const mistakes = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new StartupError([...new Set(mistakes)].join('\n'));
}
