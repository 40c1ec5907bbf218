import type { ItemDraft, MenuItem, MenuSection } from '@faaji/contract/api/food';
import { LIMITS } from '@faaji/contract/limits';
import type { Context, Transaction } from '../../core/context.ts';
import { onViolation } from '../../platform/database.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { lockName } from '../../platform/scope.ts';
import { findRestaurant } from './restaurants.ts';

const sectionsOf = (ctx: Context, storeId: string) =>
  ctx.db
    .selectFrom('menuSections')
    .select(['id', 'name', 'position'])
    .where('storeId', '=', storeId)
    .orderBy('position');

export async function menuOf(
  ctx: Context,
  storeId: string,
  only: { withdrawn?: false } = {},
): Promise<MenuSection[]> {
  const [sections, all] = await Promise.all([
    sectionsOf(ctx, storeId).execute(),
    ctx.db
      .selectFrom('menuItems')
      .selectAll()
      .where((eb) => eb.and({ storeId, ...only }))
      .orderBy('position')
      .execute(),
  ]);
  return sections
    .map((section) => ({ ...section, items: all.filter((item) => item.sectionId === section.id) }))
    .filter(({ items }) => items.length > 0);
}

/** Edits of one menu take turns, so that a new section is added once and never dropped from under an item. */
async function lockMenu(tx: Transaction, storeId: string) {
  await findRestaurant(tx, storeId);
  await lockName(tx, `menu:${storeId}`);
  return sectionsOf(tx, storeId).execute();
}

async function sectionNamed(tx: Transaction, storeId: string, name: string): Promise<string> {
  const sections = await lockMenu(tx, storeId);
  const known = sections.find((section) => section.name.toLowerCase() === name.toLowerCase());
  if (known) return known.id;
  const added = await tx.db
    .insertInto('menuSections')
    .values({ storeId, name, position: (sections.at(-1)?.position ?? -1) + 1 })
    .returning('id')
    .executeTakeFirstOrThrow();
  return added.id;
}

const whenNameTaken = (name: string) =>
  onViolation('one_menu_item_per_name', () => new Refusal('conflict', `The menu already has ${name}.`));

export async function addItem(
  tx: Transaction,
  storeId: string,
  { section, ...item }: ItemDraft,
): Promise<MenuItem> {
  const sectionId = await sectionNamed(tx, storeId, section);
  const { count } = await tx.db
    .selectFrom('menuItems')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.itemsPerMenu)
    throw new Refusal(
      'limit_reached',
      `A menu holds ${LIMITS.itemsPerMenu} items. Edit one that you no longer sell.`,
    );
  return tx.db
    .insertInto('menuItems')
    .values({ ...item, storeId, sectionId })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(whenNameTaken(item.name));
}

type ItemKey = { storeId: string; id: string };

export const updateItem = (
  ctx: Context,
  { storeId, id }: ItemKey,
  changes: Partial<MenuItem> & { sectionId?: string },
) =>
  ctx.db
    .updateTable('menuItems')
    .set(changes)
    .where((eb) => eb.and({ storeId, id }))
    .returningAll()
    .executeTakeFirstOrThrow(notFound('item'));

export async function editItem(
  tx: Transaction,
  key: ItemKey,
  { section, ...item }: ItemDraft,
): Promise<MenuItem> {
  const sectionId = await sectionNamed(tx, key.storeId, section);
  const saved = await updateItem(tx, key, { ...item, sectionId }).catch(whenNameTaken(item.name));
  await tx.db
    .deleteFrom('menuSections')
    .where('storeId', '=', key.storeId)
    .where(
      'id',
      'not in',
      tx.db.selectFrom('menuItems').select('sectionId').where('storeId', '=', key.storeId),
    )
    .execute();
  return saved;
}

export async function arrangeSections(
  tx: Transaction,
  storeId: string,
  wanted: { id: string; name: string }[],
): Promise<void> {
  const sections = await lockMenu(tx, storeId);
  const wantedIds = new Set(wanted.map(({ id }) => id));
  if (sections.length !== wanted.length || !sections.every(({ id }) => wantedIds.has(id))) {
    const allKnown = sections.filter(({ id }) => wantedIds.has(id)).length === wantedIds.size;
    throw new Refusal(
      allKnown ? 'conflict' : 'not_found',
      'The menu’s sections have changed. Open them again.',
    );
  }
  await tx.db
    .insertInto('menuSections')
    .values(wanted.map((section, position) => ({ ...section, storeId, position })))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => ({ name: eb.ref('excluded.name'), position: eb.ref('excluded.position') })),
    )
    .execute();
}
