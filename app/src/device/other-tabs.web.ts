import type * as onPhones from './other-tabs';

export const onChangeInOtherTab: typeof onPhones.onChangeInOtherTab = (key, listener) =>
  window.addEventListener('storage', (event) => {
    // A null key means all of them.
    if (event.key === key || event.key === null) listener();
  });
