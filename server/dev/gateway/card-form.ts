import { inLagos } from '@faaji/contract/time';
import formBody from '@fastify/formbody';
import { htmlEscape } from 'escape-goat';
import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { notFound } from '../../src/platform/errors.ts';
import { validate } from '../../src/platform/schemas.ts';
import type { Clock } from '../../src/ports.ts';
import { htmlPage } from '../html.ts';
import type { Records } from '../records.ts';
import { TEST_CARDS, tokenise } from './test-cards.ts';

const fields = z.object({ number: z.string(), expiry: z.string(), cvv: z.string() });
const blank = { number: '', expiry: '', cvv: '' };
const digitsOf = (text: string) => text.replace(/\D/g, '');

function render(returnUrl: string, typed = blank, error = ''): string {
  const input = (name: keyof typeof blank, hint: string) =>
    `<input name="${name}" value="${htmlEscape(typed[name])}" placeholder="${hint}" inputmode="numeric" autocomplete="off" required>`;
  return htmlPage(
    'Add a debit card',
    `<p>This page belongs to the test gateway. No real card works here.</p>
    <section><form method="post">
      ${error && `<p role="alert">${error}</p>`}
      <label>Card number ${input('number', '0000 0000 0000 0000')}</label>
      <div class="row"><label>Expiry ${input('expiry', 'MM/YY')}</label><label>CVV ${input('cvv', '123')}</label></div>
      <div class="row"><a href="${htmlEscape(returnUrl)}">Cancel</a><button>Save card</button></div>
    </form></section>
    <section><h2>Test cards</h2>
      <ul>${TEST_CARDS.map((card) => `<li><b>${card.number}</b> <small>${card.result}</small></li>`).join('')}</ul>
      <small>Use any future expiry and any CVV.</small>
    </section>`,
  );
}

/** The page where a card is typed. It is the gateway's, so the number never reaches the API. */
export const cardForm: FastifyPluginAsync<{ records: Records; clock: Clock }> = async (
  http,
  { records, clock },
) => {
  await http.register(formBody);

  http.route<{ Params: { reference: string } }>({
    method: ['GET', 'POST'],
    url: '/gateway/cards/:reference',
    async handler({ method, params: { reference }, body }, reply) {
      const { returnUrl } = await records
        .selectFrom('cardForms')
        .select('returnUrl')
        .where('reference', '=', reference)
        .executeTakeFirstOrThrow(notFound('card form'));
      reply.type('text/html');
      if (method !== 'POST') return render(returnUrl);

      const typed = validate(fields, body);
      const card = TEST_CARDS.find(({ number }) => digitsOf(number) === digitsOf(typed.number));
      const [, month, year] =
        /^(0[1-9]|1[0-2])(?:20)?(\d\d)$/.exec(digitsOf(typed.expiry).padStart(4, '0')) ?? [];
      if (!card) return render(returnUrl, typed, 'Use one of the test cards below.');
      if (!year) return render(returnUrl, typed, 'Write the expiry as MM/YY.');
      if (`${year}${month}` < inLagos(clock.now()).toFormat('yyMM'))
        return render(returnUrl, typed, 'That card has expired.');
      if (!/^\d{3}$/.test(typed.cvv.trim()))
        return render(returnUrl, typed, 'The CVV is the 3 digits on the back.');

      await records
        .updateTable('cardForms')
        .set(
          card.result === 'is declined at once'
            ? { declined: true }
            : { card: tokenise(card, `${month}/${year}`) },
        )
        .where('reference', '=', reference)
        .execute();
      return reply.redirect(returnUrl, 303);
    },
  });
};
