import type { Context } from '../../src/core/context.ts';
import { demoMedia } from './media.ts';
import { demoStore } from './stores.ts';

const CHARITIES = {
  'read-naija': {
    name: 'Read Naija',
    city: 'Ibadan',
    area: 'Bodija',
    about:
      'Storybooks and textbooks for public primary schools that have none. ₦2,000 puts a book in a child’s hands, and ₦50,000 fills a classroom’s shelf.',
  },
  'clean-wells': {
    name: 'Clean Wells',
    city: 'Kaduna',
    area: 'Barnawa',
    about:
      'Boreholes for villages that walk an hour for water. We train two people in each to mend the pump. ₦5,000 keeps one running for a month.',
  },
  'mama-care': {
    name: 'Mama Care',
    city: 'Lagos',
    area: 'Ajegunle',
    about:
      'Midwives, check-ups and a ride to hospital for mothers who cannot pay. ₦5,000 buys a clean birth kit, and ₦20,000 sees one mother through.',
  },
  'green-creeks': {
    name: 'Green Creeks',
    city: 'Port Harcourt',
    area: 'Borokiri',
    about:
      'Fishing families replanting the mangroves of the Niger Delta, so that the fish come back. ₦1,000 raises and plants four seedlings.',
  },
};

export async function loadCharities(ctx: Context): Promise<void> {
  for (const [slug, charity] of Object.entries(CHARITIES)) {
    const imageUrl = await demoMedia(ctx, `stores/${slug}.webp`);
    await demoStore(ctx, { kind: 'charity', imageUrl, ...charity });
  }
}
