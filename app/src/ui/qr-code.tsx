import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { Column } from './layout';
import { light, radius } from './tokens';

/** The margin that the standard asks for, in modules. */
const QUIET_ZONE = 4;

export const QR_OPTIONS = { ecc: 'Q', border: QUIET_ZONE } as const;

function draw(value: string) {
  const { data, size } = encode(value, QR_OPTIONS);
  // One path leaves no seams between the modules.
  const path = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return { path, modules: size };
}

/** Dark on white in either theme, because many scanners cannot read it inverted. */
export function QrCode({ value, label, size }: { value: string; label: string; size: number }) {
  const { path, modules } = useMemo(() => draw(value), [value]);
  return (
    <Column
      accessible
      role="img"
      aria-label={label}
      style={{ borderRadius: radius.control, backgroundColor: light.surface }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={path} fill={light.ink} />
      </Svg>
    </Column>
  );
}
