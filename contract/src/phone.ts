import type { Parsed } from './parsed.ts';

/** Reads a Nigerian mobile number, however it was typed or saved in contacts, into E.164. */
export function parsePhone(typed: string): Parsed<string> {
  // \p{Cf} are the invisible direction marks that contact apps wrap numbers in.
  const text = typed.normalize('NFKC').replace(/[\s().\p{Pd}\p{Cf}]/gu, '');
  if (text === '') return { error: 'Enter a phone number.' };
  if (!/^\+?\d+$/.test(text)) return { error: 'A phone number has digits only.' };
  if (/^(\+|00)(?!234)/.test(text)) return { error: 'Only Nigerian numbers (+234) work here.' };

  const national = text.replace(/^(\+|00)?234/, '').replace(/^0/, '');
  if (national.length !== 10) return { error: 'A mobile number has 11 digits, such as 0803 123 4567.' };
  if (!/^[789]/.test(national)) return { error: 'A mobile number starts with 07, 08 or 09.' };
  return { value: `+234${national}` };
}

/** The number of someone to send to. */
export function parseOtherPhone(typed: string, ownPhone: string): Parsed<string> {
  const parsed = parsePhone(typed);
  return parsed.value === ownPhone ? { error: 'That is your own number.' } : parsed;
}

/** `+2348031234567` as `0803 123 4567`. */
export const formatPhone = (phone: string): string => phone.replace(/^\+234(\d{3})(\d{3})/, '0$1 $2 ');

export const maskPhone = (phone: string): string => phone.replace(/^\+234(\d{3})\d{3}/, '0$1 *** ');

/** What other people see of someone: their name, or a masked number until they set one. */
export const publicName = (person: { displayName: string | null; phone: string }): string =>
  person.displayName ?? maskPhone(person.phone);

/** What an admin sees of someone. */
export const nameOrNumber = (person: { displayName: string | null; phone: string }): string =>
  person.displayName ?? formatPhone(person.phone);
