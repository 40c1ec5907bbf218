import { Checkbox } from '../../ui/choice';

interface Props {
  label: string;
  field: { state: { value: boolean }; handleChange: (withdrawn: boolean) => void };
}

/** A form's `withdrawn` field, turned round so that a tick always means that customers can have it. */
export const OfferedBox = ({ label, field }: Props) => (
  <Checkbox label={label} value={!field.state.value} onChange={(offered) => field.handleChange(!offered)} />
);
