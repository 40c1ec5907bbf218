import { inspect } from './support/screens/inspect.ts';
import { WALKS } from './support/screens/walks.ts';
import { expect, test } from './support/test.ts';

const look = async (page, name) => expect.soft(await inspect(page), name).toEqual([]);

for (const [who, walk] of Object.entries(WALKS)) {
  test(`every screen of ${who} fits a phone and is accessible, light and dark`, async ({ server, open }) => {
    test.slow();
    await walk(server, { open, look });
  });
}
