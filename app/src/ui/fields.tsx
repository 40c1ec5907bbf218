import { LIMITS } from '@faaji/contract/limits';
import {
  type AmountRange,
  formatCount,
  formatNaira,
  naira,
  parseNaira,
  rangeError,
} from '@faaji/contract/money';
import Search from 'lucide-react-native/icons/search';
import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { type } from './tokens';

export const PhoneField = (props: Partial<FieldProps>) => (
  <Field label="Phone number" placeholder="0803 123 4567" inputMode="tel" {...props} />
);

export const SearchField = (props: FieldProps) => (
  <Field
    hideLabel
    placeholder={props.label}
    inputMode="search"
    autoCorrect={false}
    maxLength={LIMITS.nameLength}
    before={<Icon glyph={Search} colour="muted" />}
    {...props}
  />
);

export const NoteField = (props: Partial<FieldProps>) => (
  <Field label="Note (optional)" maxLength={LIMITS.noteLength} {...props} />
);

interface AmountProps extends Partial<FieldProps> {
  range?: AmountRange;
  /** Four stand in a row, and more in rows of three. Those outside the range are left out. */
  quickNaira?: number[];
}

export function AmountField({ range, quickNaira = [], ...props }: AmountProps) {
  const offered = quickNaira.filter((amount) => !range || !rangeError(naira(amount), range));
  return (
    <Column gap={12}>
      <Field
        label="Amount"
        placeholder="0.00"
        inputMode="decimal"
        hint={range && `From ${formatNaira(range.minKobo)} to ${formatNaira(range.maxKobo)}.`}
        style={type.heading}
        before={<Text variant="heading">₦</Text>}
        {...props}
      />
      {offered.length > 0 && (
        <Row wrap>
          {offered.map((amount) => (
            <Column key={amount} style={[{ flexGrow: 1 }, offered.length > 4 && { minWidth: '30%' }]}>
              <Chip
                grow
                label={`₦${formatCount(amount)}`}
                selected={parseNaira(props.value ?? '').value === naira(amount)}
                onPress={() => props.onChangeText?.(formatCount(amount))}
              />
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}
