import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';

interface Step {
  label: string;
  onPress: () => void;
}

/** A count between its two buttons. At zero, only `more` shows. */
export const Stepper = ({ count, fewer, more }: { count: number; fewer: Step; more: Step }) => (
  <Row gap={0}>
    {count > 0 && (
      <>
        <IconButton icon={Minus} {...fewer} />
        <Text variant="subheading" align="center" aria-live="polite" style={{ minWidth: 32 }}>
          {count}
        </Text>
      </>
    )}
    <IconButton icon={Plus} {...more} />
  </Row>
);
