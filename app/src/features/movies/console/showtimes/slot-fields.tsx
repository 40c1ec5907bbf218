import type { Format } from '@faaji/contract/api/movies';
import { FORMATS } from '@faaji/contract/cinema';
import { Choice } from '../../../../ui/choice';
import { Row } from '../../../../ui/layout';
import { WhenField } from '../../../../ui/when-field';

export interface Slot {
  date: string;
  time: string;
  format: Format;
}

/** What a ticket promises, and so what is fixed once one is sold. */
export const SlotFields = ({ value, onChange }: { value: Slot; onChange: (slot: Slot) => void }) => (
  <>
    <Row>
      <WhenField
        mode="date"
        label="Date"
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
      />
      <WhenField
        mode="time"
        label="Time"
        value={value.time}
        onChange={(time) => onChange({ ...value, time })}
      />
    </Row>
    <Choice
      label="Format"
      options={FORMATS}
      value={value.format}
      onChange={(format) => onChange({ ...value, format })}
    />
  </>
);
