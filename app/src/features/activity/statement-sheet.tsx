import { type Dates, datesError, statementFileName } from '@faaji/contract/statement';
import { inLagos, lagosDate } from '@faaji/contract/time';
import { useForm, useStore } from '@tanstack/react-form';
import Download from 'lucide-react-native/icons/download';
import { useNow } from '../../api/clock';
import { useOfflineReason } from '../../api/connection';
import { useDownload } from '../../api/download';
import { Button } from '../../ui/button';
import { Failure } from '../../ui/callout';
import { Chip, Rail } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { WhenField } from '../../ui/when-field';

function usualPeriods(now: number) {
  const today = inLagos(now);
  const lastMonth = today.minus({ months: 1 });
  const between = (first: typeof today, last = today): Dates => ({
    from: lagosDate(first.toMillis()),
    to: lagosDate(last.toMillis()),
  });
  return {
    'This month': between(today.startOf('month')),
    'Last month': between(lastMonth.startOf('month'), lastMonth.endOf('month')),
    'Past year': between(today.minus({ years: 1 })),
  };
}

export function StatementSheet({ onClose }: { onClose: () => void }) {
  const periods = usualPeriods(useNow());
  const offline = useOfflineReason();
  const download = useDownload('GET /statement');
  const form = useForm({
    defaultValues: { dates: periods['This month'] },
    onSubmit: ({ value }) =>
      download.mutate(
        { query: value.dates, fileName: statementFileName(value.dates) },
        { onSuccess: onClose },
      ),
  });
  const dates = useStore(form.store, ({ values }) => values.dates);
  const change = (changes: Partial<Dates>) => form.setFieldValue('dates', { ...dates, ...changes });

  return (
    <Sheet title="Statement" onClose={onClose}>
      <Text colour="muted">
        Every naira in and out of your wallet, with the balance after each, as a CSV file that opens in Excel.
      </Text>
      <Rail>
        {Object.entries(periods).map(([label, period]) => (
          <Chip
            key={label}
            label={label}
            selected={period.from === dates.from && period.to === dates.to}
            onPress={() => change(period)}
          />
        ))}
      </Rail>
      <Row>
        <WhenField label="First day" mode="date" value={dates.from} onChange={(from) => change({ from })} />
        <WhenField label="Last day" mode="date" value={dates.to} onChange={(to) => change({ to })} />
      </Row>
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
