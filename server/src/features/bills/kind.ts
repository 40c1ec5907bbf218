import type { RequestOf } from '@faaji/contract/api';
import type { Biller } from '@faaji/contract/api/bills';
import { accountWord, billerName, type BillService } from '@faaji/contract/bills';
import { rangeError } from '@faaji/contract/money';
import { inFours } from '@faaji/contract/short-codes';
import type { Kind } from '../../core/checkout/kind.ts';
import { Refusal } from '../../platform/errors.ts';
import { ensureLookedUp, lastAnswer, saveAccount } from './accounts.ts';
import { findBiller } from './billers.ts';
import type { Terms } from './tables.ts';

const TITLES: Record<BillService, string> = {
  prepaid: 'Electricity token',
  postpaid: 'Electricity bill',
  internet: 'Internet plan',
};

function amountLine(biller: Biller, { amountKobo = 0, planCode }: RequestOf<'bill'>) {
  const error = planCode ? `${biller.name} has no plans. Enter an amount.` : rangeError(amountKobo, biller);
  if (error) throw new Refusal('invalid_request', error);
  return { label: 'Electricity', amountKobo };
}

function planLine(biller: Biller, { amountKobo, planCode }: RequestOf<'bill'>) {
  if (!planCode || amountKobo !== undefined) {
    throw new Refusal('invalid_request', `${biller.name} is paid by plan, not by amount. Choose a plan.`);
  }
  const plan = biller.plans.find(({ code }) => code === planCode);
  if (!plan) throw new Refusal('not_on_sale', `That plan is not on sale at ${biller.name}. Choose another.`);
  return { label: plan.name, amountKobo: plan.priceKobo };
}

export const billKind: Kind<'bill', Terms> = {
  sources: ['wallet', 'card'],
  earnsPoints: true,
  delivered: 'Biller paid',

  async prepare(ctx, userId, { billerCode, accountNumber }) {
    await ensureLookedUp(ctx, userId, await findBiller(ctx, billerCode), accountNumber);
  },

  async price(ctx, userId, request) {
    const { billerCode, accountNumber, planCode } = request;
    const biller = await findBiller(ctx, billerCode);
    const { id: billerId, service } = biller;
    const holder = await lastAnswer(ctx, { userId, billerId, accountNumber });
    if (!holder)
      throw new Refusal('quote_expired', 'This number must be checked again. Nothing was charged.');

    const { customerName } = holder;
    return {
      title: TITLES[service],
      subtitle: billerName(biller),
      lines: [(service === 'internet' ? planLine : amountLine)(biller, request)],
      facts: [
        { label: 'Customer', value: customerName },
        { label: accountWord(service), value: inFours(accountNumber) },
      ],
      payee: 'providers',
      payeeName: biller.name,
      terms: { service, billerId, billerCode, accountNumber, customerName, planCode },
    };
  },

  vend: ({ terms: { service, billerCode, accountNumber, planCode } }) => ({
    type: service,
    target: [billerCode, accountNumber, planCode].filter(Boolean).join(':'),
  }),

  fulfil: saveAccount,
};
