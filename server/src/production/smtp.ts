import { SECOND_MS } from '@faaji/contract/time';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../platform/loopback.ts';
import type { Sms } from '../ports.ts';
import { fill, type SmsTemplates } from './sms-templates.ts';

/** For the whole exchange, so that the app hears of a failure before it stops waiting. */
const SEND_TIMEOUT_MS = 10 * SECOND_MS;

type SmtpError = Error & { code?: string; command?: string; response?: string; responseCode?: number };

/** A mail server's own words often repeat the recipient or the message, so only its numbers are kept. */
const withoutReply = ({ message, code, command, response, responseCode }: SmtpError) =>
  new Error(
    response ? `The SMTP server answered ${responseCode} to ${command} (${code})` : `SMTP failed: ${message}`,
  );

/** Sends each text as an email to the operator's email-to-SMS service. */
export function smtpSms(url: string, templates: SmsTemplates): Sms {
  // Neither the login nor a code may cross a network in the clear.
  const transport = createTransport({ url, requireTLS: !isLoopback(new URL(url).hostname) });
  return {
    async send(phone, text) {
      await transport
        .sendMail({
          from: templates.from,
          to: fill(templates.to, phone, text),
          subject: fill(templates.subject, phone, text),
          text: fill(templates.body, phone, text),
          signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
        })
        .catch((error: SmtpError) => {
          throw withoutReply(error);
        });
    },
  };
}
