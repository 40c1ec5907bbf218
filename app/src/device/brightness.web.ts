import type { brighten as onPhones } from './brightness';

/** A page cannot set the brightness. */
export const brighten: typeof onPhones = () => () => undefined;
