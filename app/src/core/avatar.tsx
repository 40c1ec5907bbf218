import User from 'lucide-react-native/icons/user';
import { IconDisc } from '../ui/icon';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { useColours } from '../ui/theme';
import { radius, size } from '../ui/tokens';

export const initialsOf = (name: string | null): string =>
  (name ?? '')
    .split(/\s+/)
    .flatMap((word) => /^\p{L}\p{M}*/u.exec(word) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

export function Avatar({ name }: { name: string | null }) {
  const backgroundColor = useColours().linkSoft;
  const initials = initialsOf(name);
  if (!initials) return <IconDisc glyph={User} size={size.touch} />;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size.touch, height: size.touch, borderRadius: radius.round, backgroundColor }}
    >
      <Text strong colour="link" maxFontSizeMultiplier={1.2}>
        {initials}
      </Text>
    </Column>
  );
}
