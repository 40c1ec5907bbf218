import { useOfflineReason } from '../../../api/connection';
import { Button } from '../../../ui/button';
import { Failure } from '../../../ui/callout';

interface Props {
  label: string;
  saving: { isPending: boolean; error: Error | null };
  disabledBecause?: string | false;
  onPress: () => unknown;
}

export const SaveButton = ({ saving, disabledBecause, ...button }: Props) => (
  <>
    <Failure error={saving.error} />
    <Button
      {...button}
      variant="main"
      busy={saving.isPending}
      disabledBecause={useOfflineReason() || disabledBecause}
    />
  </>
);
