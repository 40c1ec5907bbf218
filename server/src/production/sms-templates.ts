/** How the operator's email-to-SMS service wants a text to be written. */
export interface SmsTemplates {
  from: string;
  to: string;
  subject: string;
  body: string;
}

const valuesOf = (phone: string, text: string): Record<string, string> => ({
  '{phone}': phone,
  '{digits}': phone.replace('+', ''),
  '{local}': phone.replace('+234', '0'),
  '{text}': text,
});

export const PLACEHOLDERS = Object.keys(valuesOf('', '')).join(', ');

export const HAS_NUMBER = /{(phone|digits|local)}/;

/** Fills in one pass, so a placeholder inside someone's name stays as they typed it. */
export function fill(template: string, phone: string, text: string): string {
  const values = valuesOf(phone, text);
  return template.replace(/{\w+}/g, (placeholder) => values[placeholder] ?? placeholder);
}
