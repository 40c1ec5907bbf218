import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { remembered } from '../../device/storage';
import { checkoutHref, type CheckoutParams } from './check-out';
import type { Saved } from './ports';

const VISITS_KEPT = 20;

type Visit = Saved & { params: CheckoutParams };

/** The latest checkouts and their payments, newest first. They outlive a reload, a crash and the card form. */
const store = remembered<{ visits: Visit[] }>('checkouts', { visits: [] });

async function findVisit(matches: (visit: Visit) => boolean): Promise<Visit | undefined> {
  await store.persist.rehydrate();
  return store.getState().visits.find(matches);
}

export async function saveVisit(params: CheckoutParams, saved: Saved): Promise<void> {
  const others = store.getState().visits.filter((visit) => visit.params.visit !== params.visit);
  await store.setState({ visits: [{ ...saved, params }, ...others].slice(0, VISITS_KEPT) });
}

/** This checkout's own payment, or one for the same thing whose result was never seen. */
export const recallVisit = ({ request, visit }: CheckoutParams): Promise<Saved | undefined> =>
  findVisit(({ params, awaited }) => params.request === request && (params.visit === visit || awaited));

export function markSeen(paymentId: string): void {
  void store.setState(({ visits }) => ({
    visits: visits.map((visit) => (visit.paymentId === paymentId ? { ...visit, awaited: false } : visit)),
  }));
}

/** Goes back to the checkout that asked for a top-up. */
export async function returnToCheckout(visit: string): Promise<void> {
  const waiting = await findVisit(({ params }) => params.visit === visit);
  router.dismissTo(waiting ? checkoutHref(waiting.params) : '/');
}

/** When the app starts, opens the payment whose PIN was entered and whose result was never seen. */
export function useInterruptedPayment(): void {
  const pathname = usePathname();
  const reopen = useEffectEvent(({ params, paymentId }: Visit) => {
    if (!['/checkout', `/payments/${paymentId}`].includes(pathname)) router.push(checkoutHref(params));
  });
  useEffect(() => {
    void findVisit(({ awaited }) => awaited).then((visit) => visit && reopen(visit));
  }, []);
}
