/**
 * Where money can be. A wallet's or a store's name is also the topic that its streams follow.
 * - `cards`: the outside world, from which card charges come
 * - `banks`: the outside world, to which stores are paid out
 * - `clearing`: taken from a customer, and waiting for a provider's answer
 * - `held`: sent to a number that has no account yet
 * - `providers`: owed for airtime, bills and the like
 * - `fees`: earned by the operator
 * - `rewards`: the operator's cost of points on sales that have no store
 */
export type Account =
  | `wallet:${string}`
  | `points:${string}`
  | `store:${string}`
  | 'cards'
  | 'banks'
  | 'clearing'
  | 'held'
  | 'providers'
  | 'fees'
  | 'rewards';

export const walletAccount = (userId: string): Account => `wallet:${userId}`;
export const storeAccount = (storeId: string): Account => `store:${storeId}`;
