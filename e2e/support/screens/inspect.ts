import axe from 'axe-core';
import { layoutFaults } from './layout.ts';

export const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 390, height: 844 };

export const redrawn = (page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));

async function axeFaults(page, options = {}) {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
  return page.evaluate(async (rules) => {
    const { violations } = await globalThis.axe.run({
      ...rules,
      resultTypes: ['violations'],
      preload: false,
    });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, options);
}

/** What is wrong with the screen in front, at two sizes and in two themes. It starts and ends small and light. */
export async function inspect(page) {
  const faults = [...(await page.evaluate(layoutFaults)), ...(await axeFaults(page))];
  async function after(change) {
    await change;
    await redrawn(page);
    faults.push(...(await page.evaluate(layoutFaults)));
  }

  await after(page.setViewportSize(LARGE_PHONE));
  await after(page.emulateMedia({ colorScheme: 'dark' }));
  // A theme changes nothing but colours.
  faults.push(...(await axeFaults(page, { runOnly: 'color-contrast' })));
  await after(page.setViewportSize(SMALL_PHONE));
  await page.emulateMedia({ colorScheme: 'light' });
  return [...new Set(faults)];
}
