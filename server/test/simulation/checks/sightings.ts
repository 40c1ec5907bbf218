/** What no client asks for, but a run must have brought about for its checks to mean anything. */
export const SIGHTINGS = {
  'a card was declined': `select from payments where timeline @> '[{"title": "Card declined"}]'`,
  'a failed vend was refunded': `select from payments where timeline @> '[{"title": "The provider failed"}]'`,
  'a silent provider was asked again': `
    select from payments where status = 'success' and timeline @> '[{"step": "asked_again"}]'`,
  'a call was repeated': `select from dev.acts where calls > 1`,
  'a late charge went to the wallet': `
    select from payments where timeline @> '[{"title": "Too late for this order"}]'`,
  'an auto-recharge was delivered': `
    select from airtime_runs join payments on payments.id = payment_id where status = 'success'`,
  'held money was claimed': `select from ledger where step = 'claim'`,
  'a waiting ticket was claimed': `
    select from tickets join users on users.id = owner_id where users.created_at > tickets.created_at`,
  'a lottery prize was paid': `select from ledger where step = 'prize'`,
};
