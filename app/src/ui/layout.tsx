import { type FlexStyle, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useColours } from './theme';
import { radius, type Space } from './tokens';

interface Props extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
}

const SHORT_WINDOW = 800;

export const useIsShort = (): boolean => useWindowDimensions().height < SHORT_WINDOW;

export const Column = ({ gap, padding, align, justify, grow, style, ...rest }: Props) => (
  <View
    style={[{ gap, padding, alignItems: align, justifyContent: justify }, grow && { flex: 1 }, style]}
    {...rest}
  />
);

export const Row = ({ wrap, style, ...rest }: Props & { wrap?: boolean }) => (
  <Column
    gap={8}
    align="center"
    style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    {...rest}
  />
);

const NARROWEST_WORDS = 88;

/** The words in a `Row` that wraps. When large text needs the room, what stands beside them drops below. */
export function Words({ style, ...rest }: Props) {
  const minWidth = NARROWEST_WORDS * useWindowDimensions().fontScale;
  return <Column grow style={[{ minWidth }, style]} {...rest} />;
}

export function Card({ style, ...rest }: Props) {
  const { surface, line } = useColours();
  return (
    <Column
      gap={12}
      padding={16}
      style={[
        { backgroundColor: surface, borderColor: line, borderWidth: 1, borderRadius: radius.card },
        style,
      ]}
      {...rest}
    />
  );
}

export const Divider = () => <View style={{ height: 1, backgroundColor: useColours().line }} />;
