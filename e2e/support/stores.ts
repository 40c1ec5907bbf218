import { tap } from './screen.ts';

/** On the admin's Stores page (`/console/admin/stores`), adds a store and its owner. Returns the store's id. */
export async function addStore(
  page,
  { name, ownerPhone, kind = 'Cinema', city = 'Ibadan', area = 'Bodija' },
) {
  await tap(page, 'Add store');
  const form = page.getByRole('dialog', { name: 'New store' });
  await tap(form, kind);
  const fields = {
    'Store name': name,
    City: city,
    Area: area,
    'Owner’s phone number': ownerPhone,
    Reason: 'Contract signed',
  };
  for (const [label, value] of Object.entries(fields))
    await form.getByLabel(label, { exact: true }).fill(value);
  await tap(form, 'Save store');
  await page.getByRole('dialog', { name }).waitFor();
  await page.waitForURL(/open=[\da-f-]{36}/);
  return new URL(page.url()).searchParams.get('open');
}
