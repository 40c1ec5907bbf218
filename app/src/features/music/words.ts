import { formatCountdown } from '@faaji/contract/time';

/** `3:07`, which cannot be taken for a time of day as `03:07` can. */
export const formatLength = (ms: number): string => formatCountdown(ms).replace(/^0/, '');
