export const PIN_LENGTH = 4;
export const CODE_LENGTH = 6;

export function weakPinError(pin: string): string | undefined {
  if (/^(\d)\1+$/.test(pin)) return 'One repeated digit is too easy to guess. Choose another PIN.';
  if ('01234567890 09876543210'.includes(pin))
    return 'A straight run is too easy to guess. Choose another PIN.';
  return undefined;
}
