import type { PaymentRequest } from '@faaji/contract/api';
import { router } from 'expo-router';

/** Hands a purchase to the one checkout. The screen that calls this stays behind it, as it was. */
export const checkOut = (request: PaymentRequest): void =>
  router.push({ pathname: '/checkout', params: { request: JSON.stringify(request) } });
