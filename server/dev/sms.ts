import { formatPhone } from '@faaji/contract/phone';
import type { Sms } from '../src/ports.ts';

const KEPT_MESSAGES = 1000;

export interface LoggedSms extends Sms {
  /** Newest first. */
  messages: { phone: string; text: string }[];
}

export function loggedSms(print?: (line: string) => void): LoggedSms {
  const messages: LoggedSms['messages'] = [];
  return {
    messages,
    send(phone, text) {
      messages.unshift({ phone, text });
      messages.splice(KEPT_MESSAGES);
      print?.(`SMS to ${formatPhone(phone)}: ${text}`);
      return Promise.resolve();
    },
  };
}
