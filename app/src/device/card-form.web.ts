import type { cardForm as onPhones } from './card-form';

/** The whole tab goes to the gateway, so there is no pop-up to block. The app starts afresh on its return. */
export const cardForm: typeof onPhones = {
  returnUrl: () => location.href,
  open: (url) =>
    new Promise(() => {
      // The browser's Back can revive this page as it was, with a checkout that has since been paid.
      addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
      location.assign(url);
    }),
};
