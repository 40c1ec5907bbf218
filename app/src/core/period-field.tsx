import type { Dates } from '@faaji/contract/statement';
import { inLagos, lagosDate } from '@faaji/contract/time';
import { serverNow } from '../api/clock';
import { Chip, Rail } from '../ui/chip';
import { Row } from '../ui/layout';
import { WhenField } from '../ui/when-field';

function usualPeriods() {
  const today = inLagos(serverNow());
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

export const thisMonth = (): Dates => usualPeriods()['This month'];

/** The days that a statement covers. */
export const PeriodField = ({ value, onChange }: { value: Dates; onChange: (dates: Dates) => void }) => (
  <>
    <Rail>
      {Object.entries(usualPeriods()).map(([label, period]) => (
        <Chip
          key={label}
          label={label}
          selected={period.from === value.from && period.to === value.to}
          onPress={() => onChange(period)}
        />
      ))}
    </Rail>
    <Row>
      <WhenField
        label="First day"
        mode="date"
        value={value.from}
        onChange={(from) => onChange({ ...value, from })}
      />
      <WhenField
        label="Last day"
        mode="date"
        value={value.to}
        onChange={(to) => onChange({ ...value, to })}
      />
    </Row>
  </>
);
