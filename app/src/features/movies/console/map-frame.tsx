import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column } from '../../../ui/layout';
import { type FloorPlan, middleOf, SCREEN_HEIGHT } from '../seats/floor-plan';
import { Viewport } from '../seats/viewport';

const SHARE_OF_WINDOW = 0.62;

/** A seat map within a page that scrolls. A large one pans and zooms in its frame. */
export const MapFrame = ({ plan, children }: PropsWithChildren<{ plan: FloorPlan }>) => (
  <Column
    style={{ height: Math.min(SCREEN_HEIGHT + plan.height, useWindowDimensions().height * SHARE_OF_WINDOW) }}
  >
    <Viewport ref={null} width={plan.width} height={plan.height} start={middleOf(plan, [])}>
      {children}
    </Viewport>
  </Column>
);
