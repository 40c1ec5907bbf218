import { existsSync } from 'node:fs';
import { access, constants } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { diskFiles } from '../platform/disk-files.ts';
import { SetupError } from '../platform/errors.ts';
import { loadGateway } from './gateway-module.ts';
import { fill, HAS_NUMBER, PLACEHOLDERS } from './sms-templates.ts';

type Variables = Record<string, string | undefined>;

const [SECRET_LENGTH, SECRET_VARIETY] = [32, 8];
const A_SECRET = `Use ${SECRET_LENGTH} or more random characters with no space or comma, as from: openssl rand -hex 32`;
const AN_ADDRESS = 'Write it as an email address, such as {digits}@sms.example.com.';
const A_CONTACT = 'Give the phone number, email address or https:// page where customers get help.';

const isStrong = (text: string) =>
  text.length >= SECRET_LENGTH && new Set(text).size >= SECRET_VARIETY && !/[\s,]/.test(text);
const sample = (template: string) => fill(template, '+2348031234567', 'Some text');

const secret = z.string(A_SECRET).refine(isStrong, A_SECRET);

const whole = (min: number, max: number) =>
  z
    .string()
    .transform(Number)
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      `Use a whole number from ${min} to ${max}.`,
    );

const port = whole(1, 65_535);

const host = z
  .union(
    [z.ipv4(), z.ipv6(), z.literal('localhost')],
    'Use an IP address of this machine, or 0.0.0.0 for all.',
  )
  .default('127.0.0.1');

const proxy = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'List addresses or ranges with commas between them, such as 127.0.0.1,10.0.0.0/8.',
  )
  .refine(
    (range) => !range.endsWith('/0'),
    'That range lets anybody claim any address. Name only your proxies.',
  );

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item))
    .optional();

const template = z
  .string()
  .regex(/^[\n\r -~]*$/, 'Use only ASCII, or each SMS costs double.')
  .refine((text) => !/{\w+}/.test(sample(text)), `The placeholders are ${PLACEHOLDERS}.`);

const contact = z.union(
  [
    // Not `parsePhone`: a call centre often has a landline or an 0700 number.
    z
      .string()
      .regex(/^\+?([ ()-]*\d){7,15}$/)
      .transform((label) => ({ label, url: `tel:${label.replace(/\(0\)|[ ()-]/g, '')}` })),
    z.email().transform((label) => ({ label, url: `mailto:${label}` })),
    z.url({ protocol: /^https$/ }).transform((url) => ({ label: url.replace('https://', ''), url })),
  ],
  A_CONTACT,
);

/** A setting that names something to open. Failing to open it is that setting's fault. */
const opening =
  <Thing>(open: (name: string) => Promise<Thing>) =>
  (name: string, context: z.RefinementCtx) =>
    open(name).catch((error: Error) => {
      context.addIssue({ code: 'custom', message: error.message });
      return z.NEVER;
    });

async function openMedia(directory: string) {
  const files = await diskFiles(resolve(directory));
  await access(files.directory, constants.W_OK);
  return files;
}

const schema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Write it as postgres://user:password@host:5432/database.',
  }),
  DATABASE_POOL_SIZE: whole(2, 1000).default(10),
  TOKEN_SECRET: secret,
  PIN_PEPPER: secret,
  OLD_PIN_PEPPERS: listOf(secret),
  GATEWAY_MODULE: z
    .string('Name the module that reaches your payment provider. docs/providers.md shows how to write one.')
    .transform(opening(loadGateway)),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'Write it as smtp://user:password@host:587.',
  }),
  SMS_FROM: z.email({
    pattern: z.regexes.html5Email,
    error: 'Give the email address that texts are sent from.',
  }),
  SMS_TO: z.string(AN_ADDRESS).refine((text) => /^[\w+.=-]+@[\w.-]+$/.test(sample(text)), AN_ADDRESS),
  SMS_SUBJECT: template.default(''),
  SMS_BODY: template.default('{text}'),
  PUBLIC_URL: z
    .url({ protocol: /^https$/, error: 'Give the https:// address at which customers open the app.' })
    .transform((url) => new URL(url).origin),
  SUPPORT_CONTACT: contact,
  HOST: host,
  PORT: port.default(3000),
  TRUSTED_PROXIES: listOf(proxy),
  MEDIA_DIR: z.string().default('.data/uploads').transform(opening(openMedia)),
  WEB_DIR: z
    .string()
    .default(join(import.meta.dirname, '../../../app/dist'))
    .transform((directory) => resolve(directory))
    .refine(
      (directory) => existsSync(join(directory, 'index.html')),
      'No built web app was found. Run: npm run build',
    ),
  METRICS_HOST: host,
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'Use debug, info, warn, error or silent.')
    .default('info'),
  DRAIN_SECONDS: whole(0, 300).default(5),
});

/** What is wrong between settings that may each be right alone. */
function clashesIn({ TOKEN_SECRET, PIN_PEPPER, SMS_TO, SMS_SUBJECT = '', SMS_BODY }: Variables): string[] {
  const clashes = [];
  if (PIN_PEPPER && PIN_PEPPER === TOKEN_SECRET)
    clashes.push('PIN_PEPPER: It must differ from TOKEN_SECRET.');
  if (SMS_TO && !HAS_NUMBER.test([SMS_TO, SMS_SUBJECT, SMS_BODY].join())) {
    clashes.push(
      'SMS_TO: Put the number here, in SMS_SUBJECT or in SMS_BODY, as {digits}, {local} or {phone}.',
    );
  }
  if (SMS_BODY && !(SMS_SUBJECT + SMS_BODY).includes('{text}'))
    clashes.push('SMS_BODY: Put {text} here or in SMS_SUBJECT.');
  return clashes;
}

/** Names every fault in one message, and never a value, since many are secret. */
async function read<Values>(
  wanted: z.ZodType<Values>,
  variables: Variables,
  clashes: string[] = [],
): Promise<Values> {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = await wanted.safeParseAsync(given);
  if (result.success && clashes.length === 0) return result.data;

  const faults = (result.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return `${name}${name in given ? ':' : ' is not set.'} ${message}`;
  });
  const heading = 'Put these settings right, in the environment or in .env (see .env.example):';
  throw new SetupError([heading, ...new Set(faults), ...clashes].join('\n  '));
}

export const readEnvironment = (variables: Variables) => read(schema, variables, clashesIn(variables));

export const readDatabaseUrl = async (variables: Variables): Promise<string> =>
  (await read(schema.pick({ DATABASE_URL: true }), variables)).DATABASE_URL;
