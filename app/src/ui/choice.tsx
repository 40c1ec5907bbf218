import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Chip } from './chip';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option | undefined;
  onChange: (option: Option) => void;
  nameOf?: (option: Option) => string;
  error?: string;
}

/** One of a few options. */
export function Choice<Option extends string | number>({
  label,
  options,
  value,
  onChange,
  nameOf = String,
  error,
}: ChoiceProps<Option>) {
  return (
    <Column gap={4} role="group" aria-label={label}>
      <Text variant="small" strong aria-hidden>
        {label}
      </Text>
      <Row wrap>
        {options.map((option) => (
          <Chip
            key={option}
            label={nameOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
      {error ? (
        <Text role="alert" variant="small" colour="bad">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

export const Checkbox = ({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}) => (
  <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)}>
    <Row>
      <Icon glyph={value ? SquareCheck : Square} size={24} colour={value ? 'link' : 'edge'} />
      <Text style={{ flexShrink: 1 }}>{label}</Text>
    </Row>
  </Touchable>
);
