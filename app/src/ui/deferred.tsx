import { type PropsWithChildren, useDeferredValue } from 'react';
import { Column } from './layout';

/**
 * Leaves its children out of a new screen's first frame, so that the tap that opened it shows at once however
 * much there is to draw. React then draws them in slices, between which it still hears taps.
 */
export const Deferred = ({ unless = false, children }: PropsWithChildren<{ unless?: boolean }>) =>
  useDeferredValue(true, unless) ? children : <Column role="progressbar" aria-label="Loading" />;
