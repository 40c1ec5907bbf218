import { formatCount, naira, parseNaira } from '@faaji/contract/money';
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
    before={<Icon glyph={Search} colour="muted" />}
    {...props}
  />
);

export const AmountField = ({ quickNaira, ...props }: Partial<FieldProps> & { quickNaira?: number[] }) => (
  <Column gap={12}>
    <Field
      label="Amount"
      placeholder="0.00"
      inputMode="decimal"
      style={type.heading}
      before={<Text variant="heading">₦</Text>}
      {...props}
    />
    {quickNaira && (
      <Row wrap>
        {quickNaira.map((amount) => (
          <Chip
            key={amount}
            grow
            label={`₦${formatCount(amount)}`}
            selected={parseNaira(props.value ?? '').value === naira(amount)}
            onPress={() => props.onChangeText?.(formatCount(amount))}
          />
        ))}
      </Row>
    )}
  </Column>
);
