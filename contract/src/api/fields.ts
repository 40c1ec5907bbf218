import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { type AmountRange, rangeError } from '../money.ts';
import { NETWORKS } from '../networks.ts';
import type { Parsed } from '../parsed.ts';
import { parsePhone } from '../phone.ts';
import { CODE_LENGTH, PIN_LENGTH, weakPinError } from '../pin.ts';
import { datesError } from '../statement.ts';

/** Makes a refinement from a rule that the app's forms apply too. */
export const rule =
  <Value>(errorOf: (value: Value) => string | undefined) =>
  (value: Value, context: z.RefinementCtx) => {
    const message = errorOf(value);
    if (message) context.addIssue({ code: 'custom', message });
  };

/** Makes a field from a parser that the app's forms use too. */
export const typed = <Value>(parse: (text: string) => Parsed<Value>) =>
  z
    .string()
    .max(LIMITS.shortFieldLength)
    .transform((text, context) => {
      const parsed = parse(text);
      if (parsed.error === undefined) return parsed.value;
      context.addIssue({ code: 'custom', message: parsed.error });
      return z.NEVER;
    });

export const id = z.uuid().toLowerCase();

export const kobo = z.int();

/** An amount in a request whose range only the server knows. */
export const anyAmount = kobo
  .refine((value) => value > 0, 'Enter an amount above zero.')
  .refine((value) => value <= LIMITS.amountKobo, 'That amount is too large.')
  .meta({ minimum: 1, maximum: LIMITS.amountKobo });

/** Here and elsewhere, a rule refuses in its own words, and the bounds stated after it reach OpenAPI. */
export const koboWithin = (range: AmountRange) =>
  kobo
    .superRefine(rule((value) => rangeError(value, range)))
    .min(range.minKobo)
    .max(range.maxKobo);

const moment = z
  .date()
  .min(new Date(0))
  .refine((value) => value.getUTCFullYear() <= LIMITS.latestYear, 'That date is too far away.');

/** ISO 8601 on the wire, a `Date` on the server. */
export const instant = z.codec(z.iso.datetime({ offset: true }).max(LIMITS.shortFieldLength), moment, {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
});

/** A Lagos date, such as `2027-01-16`. */
export const date = z.iso.date().refine((value) => value.startsWith('20'), 'Choose a date in this century.');

export const dates = z.object({ from: date, to: date }).superRefine(rule(datesError));

export const phone = typed(parsePhone).describe('A Nigerian mobile number, spelled in any usual way.');

export const network = z.enum(NETWORKS);

/** A number to buy something for. */
export const line = z.object({
  phone,
  network: network.optional().describe('By default, the one last used for this number, or its prefix’s.'),
});

const digits = (length: number, name: string) =>
  z
    .string()
    .refine((value) => value.length === length && /^\d+$/.test(value), `${name} has ${length} digits.`)
    .length(length);

export const pin = digits(PIN_LENGTH, 'A PIN');
export const newPin = pin.superRefine(rule(weakPinError));
export const code = digits(CODE_LENGTH, 'A code');

/** A person's words, kept as typed. PostgreSQL cannot store a NUL or half of a surrogate pair. */
export const text = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (value) => !/[^\P{Cc}\t\n\r]|\p{Cs}/u.test(value),
      'The text has a character that cannot be stored.',
    );

/** Text that cannot be left empty. `what` finishes the sentence "Enter …". */
export const filled = (what: string, maxLength: number = LIMITS.nameLength) =>
  text(maxLength).refine(Boolean, `Enter ${what}.`);

/** `true` or `false` in a query string. */
export const flag = z.union([z.boolean(), z.string().max(LIMITS.shortFieldLength).pipe(z.stringbool())]);

export const pageQuery = z.object({
  cursor: id.optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageItems).default(50),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** Why an admin, or a store, did something. */
export const reason = text(LIMITS.noteLength).refine((value) => value !== '', 'Give a reason.');
