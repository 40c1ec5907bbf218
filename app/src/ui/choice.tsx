import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Chip } from './chip';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { radius } from './tokens';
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

/** Switches between the two or three views of one screen. */
export function Segments<Option extends string>({
  label,
  options,
  value,
  onChange,
  nameOf = String,
}: Omit<ChoiceProps<Option>, 'error'>) {
  const { sunken, surface, link } = useColours();
  return (
    <Row
      wrap
      gap={0}
      role="group"
      aria-label={label}
      style={{ borderRadius: radius.control, backgroundColor: sunken }}
    >
      {options.map((option) => {
        const selected = option === value;
        return (
          <Touchable
            key={option}
            aria-pressed={selected}
            accessibilityState={{ selected }}
            onPress={() => onChange(option)}
            style={[
              {
                flexGrow: 1,
                minWidth: `${Math.floor(100 / options.length)}%`,
                borderRadius: radius.control,
                borderWidth: 1.5,
              },
              selected ? { borderColor: link, backgroundColor: surface } : { borderColor: sunken },
            ]}
          >
            <Text variant="small" strong colour={selected ? 'link' : 'muted'} align="center">
              {nameOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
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
