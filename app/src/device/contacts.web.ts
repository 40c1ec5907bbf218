import type { ContactsAnswer } from './contacts';

declare global {
  interface Navigator {
    /** The Contact Picker API, which only some phones' browsers have. */
    contacts?: { select(fields: ['name', 'tel']): Promise<{ name: string[]; tel: string[] }[]> };
  }
}

export const hasContacts = navigator.contacts !== undefined;

export async function askForContacts(): Promise<ContactsAnswer> {
  const picked = (await navigator.contacts?.select(['name', 'tel'])) ?? [];
  return {
    outcome: 'picked',
    contacts: picked.map(({ name, tel }, index) => ({
      id: String(index),
      fullName: name[0],
      phones: tel.map((number) => ({ number })),
    })),
  };
}
