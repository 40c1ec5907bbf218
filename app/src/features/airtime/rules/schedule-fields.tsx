import { FREQUENCIES, type Frequency } from '@faaji/contract/schedules';
import { fromLagos, lagosDate, lagosTime } from '@faaji/contract/time';
import { Callout } from '../../../ui/callout';
import { Choice } from '../../../ui/choice';
import { Row } from '../../../ui/layout';
import { WhenField } from '../../../ui/when-field';
import { describeNewSchedule, FREQUENCY_NAMES } from './words';

interface Props {
  value: { frequency: Frequency; startsAt: string };
  onChange: (value: Props['value']) => void;
}

export function ScheduleFields({ value, onChange }: Props) {
  const [date, time] = [lagosDate(value.startsAt), lagosTime(value.startsAt)];
  const startAt = (start: Date) => onChange({ ...value, startsAt: start.toISOString() });
  return (
    <>
      <Choice
        label="How often"
        options={FREQUENCIES}
        nameOf={(frequency) => FREQUENCY_NAMES[frequency]}
        value={value.frequency}
        onChange={(frequency) => onChange({ ...value, frequency })}
      />
      <Row align="flex-start">
        <WhenField
          label="Start date"
          mode="date"
          value={date}
          onChange={(day) => startAt(fromLagos(day, time))}
        />
        <WhenField
          label="Time in Lagos"
          mode="time"
          value={time}
          onChange={(hour) => startAt(fromLagos(date, hour))}
        />
      </Row>
      <Callout>
        {describeNewSchedule(value)}. If your wallet is short, nothing is charged and we tell you.
      </Callout>
    </>
  );
}
