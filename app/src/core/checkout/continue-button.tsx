import { useOfflineReason } from '../../api/connection';
import { Button } from '../../ui/button';

/** The main action of a form that leads to the checkout. */
export const ContinueButton = ({ form }: { form: { handleSubmit: () => unknown } }) => (
  <Button
    variant="main"
    label="Continue"
    disabledBecause={useOfflineReason()}
    onPress={() => form.handleSubmit()}
  />
);
