import type { ComponentProps } from 'react';
import { Adire } from './adire';
import { Column } from './layout';
import { useColours } from './theme';
import { radius } from './tokens';

const CLOTH = { columns: 2, cell: 36 };

export const CLOTH_WIDTH = CLOTH.columns * CLOTH.cell;

/** The indigo card that heads a screen, with adire cloth in its corner. */
export const BrandCard = ({
  clothRows = 2,
  style,
  children,
  ...card
}: ComponentProps<typeof Column> & { clothRows?: number }) => (
  <Column
    padding={16}
    style={[{ borderRadius: radius.sheet, overflow: 'hidden', backgroundColor: useColours().brand }, style]}
    {...card}
  >
    <Column style={{ position: 'absolute', top: 0, right: 0 }}>
      <Adire {...CLOTH} rows={clothRows} />
    </Column>
    {children}
  </Column>
);
