import { APP_SCHEME } from '@faaji/contract/words';
import { openAuthSessionAsync } from 'expo-web-browser';

// Should the phone end the app while the form is open, this reopens it on a screen that saves the card.
const RETURN_URL = `${APP_SCHEME}://wallet`;

/** The gateway's own page, where a card is typed. */
export const cardForm = {
  returnUrl: (): string => RETURN_URL,
  /** Resolves when the form has closed, finished or not. */
  open: (url: string): Promise<unknown> => openAuthSessionAsync(url, RETURN_URL),
};
