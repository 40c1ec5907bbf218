import { addMs, DAY_MS, fromLagos, inLagos } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { Chip } from '../../../../ui/chip';
import { Choice } from '../../../../ui/choice';
import { Row } from '../../../../ui/layout';
import type { Slot } from './slot-fields';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export const ONCE = { weeks: 0, weekdays: WEEKDAYS };
type Repeat = typeof ONCE;

export function startsOf({ slot, repeat }: { slot: Slot; repeat: Repeat }): string[] {
  const first = fromLagos(slot.date, slot.time);
  if (repeat.weeks === 0) return [first.toISOString()];
  return Array.from({ length: repeat.weeks * WEEKDAYS.length }, (_, day) =>
    addMs(first, day * DAY_MS).toISOString(),
  ).filter((start) => repeat.weekdays.includes(WEEKDAYS[inLagos(start).weekday - 1] ?? ''));
}

export function RepeatFields({ value, onChange }: { value: Repeat; onChange: (repeat: Repeat) => void }) {
  const toggle = (day: string) =>
    onChange({
      ...value,
      weekdays: WEEKDAYS.filter((each) => value.weekdays.includes(each) !== (each === day)),
    });
  return (
    <>
      <Choice
        label="Repeat for"
        options={[0, 1, 2, 4]}
        nameOf={(weeks) => (weeks ? plural(weeks, 'week') : 'Once')}
        value={value.weeks}
        onChange={(weeks) => onChange({ ...value, weeks })}
      />
      {value.weeks > 0 && (
        <Row wrap role="group" aria-label="On these days">
          {WEEKDAYS.map((day) => (
            <Chip key={day} label={day} selected={value.weekdays.includes(day)} onPress={() => toggle(day)} />
          ))}
        </Row>
      )}
    </>
  );
}
