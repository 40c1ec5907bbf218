import type { Parsed } from '@faaji/contract/parsed';
import { formatPhone, parsePhone } from '@faaji/contract/phone';
import { plural } from '@faaji/contract/words';
import type { SavedContact } from '../../device/contacts';

type EntryNumber = Parsed<string> & { shown: string; label?: string };

/** A contact, read once so that each keystroke of a search only compares strings. */
export interface Entry {
  id: string;
  name: string;
  numbers: EntryNumber[];
  /** Whether any of its numbers works here. */
  usable: boolean;
  searchText: string;
}

/** Drops case and marks, so that `ola` finds Ọlábísí. */
const fold = (text: string) => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

function readNumbers(phones: SavedContact['phones']): EntryNumber[] {
  const numbers = new Map<string, EntryNumber>();
  for (const { number, label } of phones ?? []) {
    if (!number?.trim()) continue;
    const parsed = parsePhone(number);
    const shown = parsed.value ? formatPhone(parsed.value) : number;
    // Chat apps save the same number again in another spelling.
    if (!numbers.has(shown)) numbers.set(shown, { ...parsed, shown, label });
  }
  return [...numbers.values()];
}

function toEntry({ id, fullName, phones }: SavedContact): Entry {
  const numbers = readNumbers(phones);
  const name = fullName?.trim() || (numbers[0]?.shown ?? 'No name');
  const spellings = numbers.flatMap(({ shown, value }) => [shown.replace(/\D/g, ''), value]);
  return {
    id,
    name,
    numbers,
    usable: numbers.some(({ value }) => value),
    searchText: [fold(name), ...spellings].join(' '),
  };
}

/** In order of name. */
export const toEntries = (contacts: SavedContact[]): Entry[] =>
  contacts.map(toEntry).sort((a, b) => (a.searchText < b.searchText ? -1 : 1));

/** Finds by the words of a name in any order, or by part of a number however it is spaced. */
export function search(entries: Entry[], typed: string): Entry[] {
  const words = /^[\d\s()+-]+$/.test(typed) ? [typed.replace(/\D/g, '')] : fold(typed).split(/\s+/);
  return entries.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

/** The number to use without asking which. */
export const onlyNumber = ({ numbers }: Entry): string | undefined =>
  numbers.length === 1 ? numbers[0]?.value : undefined;

/** The line under a contact's name: its number, how many it has, or why it cannot be chosen. */
export function describeEntry({ numbers, usable }: Entry): string {
  const [first] = numbers;
  if (!first) return 'No phone number';
  if (!usable) return `${first.shown} · ${first.error}`;
  return numbers.length > 1 ? plural(numbers.length, 'number') : first.shown;
}
