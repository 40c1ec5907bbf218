import type { ComponentProps } from 'react';
import { useOfflineReason } from '../../api/connection';
import { Button } from '../../ui/button';

type Props = Pick<ComponentProps<typeof Button>, 'onPress' | 'busy' | 'disabledBecause'>;

/** The main action of a screen that leads to the checkout. */
export const CheckoutButton = ({ disabledBecause, ...button }: Props) => (
  <Button
    variant="main"
    label="Continue to checkout"
    disabledBecause={useOfflineReason() || disabledBecause}
    {...button}
  />
);
