import { Column } from './layout';
import { Text } from './text';
import { WhenInput, type WhenProps } from './when-input';

/** A date or a time of day, in the platform's own picker. Put one or two in a `Row`. */
export const WhenField = (props: WhenProps) => (
  <Column gap={4} grow>
    <Text variant="small" strong aria-hidden>
      {props.label}
    </Text>
    <WhenInput {...props} />
  </Column>
);
