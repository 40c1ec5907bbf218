import { tap } from './screen.ts';

export async function typeCode(door, code) {
  await tap(door, 'Type the code');
  await door.getByLabel('Ticket code').fill(code);
  await tap(door, 'Check ticket');
}
