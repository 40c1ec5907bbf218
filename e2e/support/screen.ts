/** Options for `open`. */
export const DESKTOP = { viewport: { width: 1280, height: 800 } };

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const tap = (page, name) => button(page, name).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Text on the screen in front. The screens behind it stay in the page, hidden. */
export const text = (page, words) =>
  page.getByText(words).and(page.locator(':not([aria-hidden=true] *)')).filter({ visible: true }).first();

export async function enterPin(page, pin) {
  for (const digit of pin) await tap(page.getByRole('group', { name: 'PIN pad' }).last(), digit);
}

export async function signIn(page, server, phone) {
  await page.getByLabel('Phone number').fill(phone);
  await tap(page, 'Send me a code');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await server.codeFor(phone));
}

export async function signUp(page, server, phone, pin) {
  await signIn(page, server, phone);
  await enterPin(page, pin);
  await enterPin(page, pin);
}
