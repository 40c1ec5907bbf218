import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

export interface SavedContact {
  id: string;
  fullName?: string | null;
  phones?: { label?: string; number?: string }[];
}

export type ContactsAnswer =
  /** `picked` is for a device that shows its own list, and shares only the choice, if one was made. */
  { outcome: 'listed' | 'picked'; contacts: SavedContact[] } | { outcome: 'refused'; forGood: boolean };

export const hasContacts: boolean = true;

/** Asks for permission if it has to, so call it only on a tap. */
export async function askForContacts(): Promise<ContactsAnswer> {
  const { granted, canAskAgain } = await requestPermissionsAsync();
  if (!granted) return { outcome: 'refused', forGood: !canAskAgain };
  return {
    outcome: 'listed',
    contacts: await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]),
  };
}
