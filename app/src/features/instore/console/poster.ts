import type { Store } from '@faaji/contract/api/stores';
import { storeLink } from '@faaji/contract/short-codes';
import { APP_NAME } from '@faaji/contract/words';
import { htmlEscape } from 'escape-goat';
import { renderSVG } from 'uqr';
import { QR_OPTIONS } from '../../../ui/qr-code';
import { light } from '../../../ui/tokens';

export const HOW_TO_PAY = `In ${APP_NAME}, tap Pay in store. Scan this, or type the code.`;

export const offerOf = ({ discountPct }: Store): string =>
  discountPct > 0 ? `Pay with ${APP_NAME}, save ${discountPct}%` : `Pay with ${APP_NAME}`;

/** One sheet for the till. It has no filled areas, so that it prints well in black alone. */
export const posterHtml = (store: Store, code: string): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>${htmlEscape(store.name)}</title>
<style>
  @page { margin: 12mm; }
  body { margin: 0; padding: 10mm; border: 2mm solid ${light.brand}; border-radius: 10mm; color: ${light.ink};
    font: 16pt/1.25 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere; }
  h1, h2, p { margin: 0 0 4mm; }
  h1 { color: ${light.brand}; font-size: 32pt; }
  svg { display: block; width: 120mm; max-width: 100%; margin: auto; }
  b { font: bold 48pt monospace; letter-spacing: 3mm; }
</style>
<h1>${offerOf(store)}</h1>
<h2>${htmlEscape(`${store.name}, ${store.area}`)}</h2>
${renderSVG(storeLink(code), QR_OPTIONS)}
<p><b>${htmlEscape(code)}</b></p>
<p>${HOW_TO_PAY}</p>
</html>`;
