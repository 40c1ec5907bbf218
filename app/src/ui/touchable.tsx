import type { ComponentProps } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { size } from './tokens';

/** Anything that can be tapped: big enough for a thumb, and visibly pressed. */
export const Touchable = ({
  style,
  ...rest
}: Omit<ComponentProps<typeof Pressable>, 'style'> & { style?: StyleProp<ViewStyle> }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [
      { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
      style,
      pressed && { opacity: 0.6 },
    ]}
    {...rest}
  />
);
