import type { PaymentRequest } from '@faaji/contract/api';
import { onlineManager } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';

export type CheckoutParams = {
  /** The request for a quote, as JSON. */
  request: string;
  /** Tells this checkout from another of the same thing, so that its address is only ever paid once. */
  visit: string;
  /** The visit that is waiting for this funding. */
  topUpFor?: string;
};

export const checkoutHref = (params: CheckoutParams): Href => ({ pathname: '/checkout', params });

export const newCheckout = (request: object, topUpFor?: string): Href =>
  checkoutHref({
    // The router decodes a parameter twice, which would turn a note's `%20` into a space.
    request: JSON.stringify(request).replace(/%/g, '\\u0025'),
    visit: Date.now().toString(36),
    ...(topUpFor && { topUpFor }),
  });

/** Hands a purchase to the one checkout. The screen that calls this stays behind it, as it was. */
export function checkOut(request: PaymentRequest, topUpFor?: string): void {
  // Offline, the button says why it is disabled, but the Enter key still submits its form.
  if (onlineManager.isOnline()) router.push(newCheckout(request, topUpFor));
}
