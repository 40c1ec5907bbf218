import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';
import { SCREEN_HEIGHT } from './floor-plan';

export function CinemaScreen({ width }: { width: number }) {
  const { link } = useColours();
  const glowId = useId();
  const curve = `M24 18 Q${width / 2} -10 ${width - 24} 18`;
  return (
    <Column aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={width} height={SCREEN_HEIGHT}>
        <Defs>
          <LinearGradient id={glowId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={link} stopOpacity={0.28} />
            <Stop offset="1" stopColor={link} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${curve} L${width} ${SCREEN_HEIGHT} H0 Z`} fill={`url(#${glowId})`} />
        <Path d={curve} fill="none" stroke={link} strokeWidth={4} strokeLinecap="round" />
      </Svg>
      <Text
        variant="caption"
        strong
        align="center"
        style={{ position: 'absolute', top: 14, width, letterSpacing: 4 }}
      >
        SCREEN
      </Text>
    </Column>
  );
}
