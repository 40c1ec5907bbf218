/** Every refusal's stable code, with its HTTP status. */
export const PROBLEM_STATUS = {
  invalid_request: 400,
  wrong_code: 400,
  network_required: 400,
  unknown_account: 400,
  signed_out: 401,
  insufficient_funds: 402,
  insufficient_points: 402,
  card_declined: 402,
  forbidden: 403,
  wrong_pin: 403,
  pin_required: 403,
  frozen: 403,
  recent_pin_reset: 403,
  age_unconfirmed: 403,
  not_found: 404,
  conflict: 409,
  quote_expired: 409,
  price_changed: 409,
  not_on_sale: 409,
  seat_taken: 409,
  hold_expired: 409,
  sold_out: 409,
  not_transferable: 409,
  store_closed: 409,
  draw_closed: 409,
  daily_limit: 409,
  limit_reached: 409,
  too_large: 413,
  wrong_file: 415,
  pin_locked: 423,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUS;

/** A refusal on the wire, in RFC 9457 form. `detail` is fit to show to a customer. */
export interface Problem {
  type: 'about:blank';
  title: string;
  status: number;
  code: ProblemCode;
  detail: string;
}
