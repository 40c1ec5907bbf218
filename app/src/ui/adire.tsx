import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Column } from './layout';
import { useColours } from './theme';

const CELL = 40;

const ring = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const grid = (places: number[], draw: (x: number, y: number) => string) =>
  places.flatMap((y) => places.map((x) => draw(x, y))).join('');

const MOTIFS = [
  [10, 17, 24, 31].map((y) => `M5 ${y}q3.75 -5 7.5 0t7.5 0t7.5 0t7.5 0`).join(''),
  grid([8, 16, 24, 32], (x, y) => ring(x, y, 1)),
  [3, 8, 14].map((r) => ring(20, 20, r)).join(''),
  grid([10, 20, 30], (x, y) => `M${x - 3.5} ${y + 3}l3.5 -6l3.5 6z`),
  [4, 9, 15].map((r) => `M20 ${20 - r}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`).join(''),
  grid([6, 34], (x, y) => `M20 20Q${x} 20 ${x} ${y}Q20 ${y} 20 20`),
  [7, 14, 21, 28].map((y) => `M7 ${y}l13 6l13 -6`).join(''),
];

/** Squares of adire cloth, to lay over the brand colour. */
export const Adire = memo(function Adire({
  columns,
  rows = 1,
  cell = CELL,
}: {
  columns: number;
  rows?: number;
  cell?: number;
}) {
  const { onBrandMuted } = useColours();
  return (
    <Column aria-hidden style={{ opacity: 0.45 }}>
      <Svg
        width={columns * cell}
        height={rows * cell}
        viewBox={`0 0 ${columns * CELL} ${rows * CELL}`}
        fill="none"
        stroke={onBrandMuted}
        strokeWidth={1.1}
      >
        {Array.from({ length: columns * rows }, (_, index) => (
          <Path
            key={index}
            transform={`translate(${(index % columns) * CELL} ${Math.floor(index / columns) * CELL})`}
            d={`M0 0v${CELL}h${CELL}${MOTIFS[index % MOTIFS.length]}`}
          />
        ))}
      </Svg>
    </Column>
  );
});
