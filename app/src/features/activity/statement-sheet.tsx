import { datesError, statementFileName } from '@faaji/contract/statement';
import { useForm, useStore } from '@tanstack/react-form';
import Download from 'lucide-react-native/icons/download';
import { useOfflineReason } from '../../api/connection';
import { useDownload } from '../../api/download';
import { PeriodField, thisMonth } from '../../core/period-field';
import { Button } from '../../ui/button';
import { Failure } from '../../ui/callout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function StatementSheet({ onClose }: { onClose: () => void }) {
  const offline = useOfflineReason();
  const download = useDownload('GET /statement');
  const form = useForm({
    defaultValues: { dates: thisMonth() },
    onSubmit: ({ value }) =>
      download.mutate(
        { query: value.dates, fileName: statementFileName(value.dates) },
        { onSuccess: onClose },
      ),
  });
  const dates = useStore(form.store, ({ values }) => values.dates);

  return (
    <Sheet title="Statement" onClose={onClose}>
      <Text colour="muted">
        Every naira in and out of your wallet, with the balance after each, as a CSV file that opens in Excel.
      </Text>
      <PeriodField value={dates} onChange={(chosen) => form.setFieldValue('dates', chosen)} />
      <Failure error={download.error} />
      <Button
        variant="main"
        icon={Download}
        label="Save statement"
        busy={download.isPending}
        disabledBecause={datesError(dates) ?? offline}
        onPress={() => form.handleSubmit()}
      />
    </Sheet>
  );
}
