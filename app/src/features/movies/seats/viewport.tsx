import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {
  type PropsWithChildren,
  type Ref,
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { type GestureResponderEvent, ScrollView } from 'react-native';
import { IconButton } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { size } from '../../../ui/tokens';
import { CinemaScreen } from './cinema-screen';
import { SCREEN_HEIGHT } from './floor-plan';

/** A place on the content at full size. */
interface Point {
  left: number;
  top: number;
}

export interface ViewportHandle {
  centreOn: (point: Point) => void;
}

interface Props {
  width: number;
  height: number;
  start: Point;
  ref: Ref<ViewportHandle>;
}

/** Content that would shrink by less than this is not worth zooming. */
const NEARLY_FITS = 0.9;
/** Lets the last row scroll clear of the zoom button. */
const BUTTON_ROOM = size.touch + 8;
// `touchAction` keeps a browser from zooming the whole page on a pinch.
const PAN_ONLY = { flexShrink: 0, overflow: 'hidden', touchAction: 'pan-x pan-y' } as const;

function spreadOf({ nativeEvent: { touches } }: GestureResponderEvent): number | undefined {
  const [one, other] = [touches[0], touches[1]];
  return one && other && Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY);
}

/**
 * Seats under a cinema's screen, which stays in view. They pan by the platform's own scrolling, and zoom, by
 * pinch or button, with a transform that redraws no child.
 */
export function Viewport({ width, height, start, ref, children }: PropsWithChildren<Props>) {
  const [frame, setFrame] = useState({ width, height });
  // The frame's height is kept as of the last move, so that a message appearing below does not shift the map.
  const [{ scale, centre, frameHeight }, setView] = useState({
    scale: 1,
    centre: start,
    frameHeight: 4 * size.touch,
  });
  const moveTo = (view: { scale: number; centre: Point }) => setView({ ...view, frameHeight: frame.height });
  const [pinch, setPinch] = useState<{ scalePerPoint: number; centre: Point }>();
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const scrolled = useRef({ x: 0, y: 0 });

  const wholeScale = Math.min(1, frame.width / width, frame.height / height);
  const hasButton = frame.width / width < NEARLY_FITS || scale < 1;
  const middle = (): Point => ({
    left: (scrolled.current.x + Math.min(frame.width, width * scale) / 2) / scale,
    top: (scrolled.current.y + Math.min(frame.height, height * scale) / 2) / scale,
  });

  const recentre = useCallback(() => {
    across.current?.scrollTo({ x: Math.max(0, centre.left * scale - frame.width / 2), animated: false });
    down.current?.scrollTo({ y: Math.max(0, centre.top * scale - frameHeight / 2), animated: false });
  }, [centre, scale, frame.width, frameHeight]);
  useLayoutEffect(() => recentre(), [recentre]);
  useImperativeHandle(ref, () => ({ centreOn: (point) => moveTo({ scale, centre: point }) }));

  function onTouchMove(event: GestureResponderEvent) {
    const spread = spreadOf(event);
    if (!spread) return;
    if (!pinch) return setPinch({ scalePerPoint: scale / spread, centre: middle() });
    moveTo({ scale: Math.max(wholeScale, Math.min(1, spread * pinch.scalePerPoint)), centre: pinch.centre });
  }
  const endPinch = () => setPinch(undefined);

  return (
    <Column
      grow
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setFrame({ width: layout.width, height: layout.height - SCREEN_HEIGHT })
      }
      onTouchMove={onTouchMove}
      onTouchEnd={endPinch}
      onTouchCancel={endPinch}
      style={{ overflow: 'hidden' }}
    >
      <CinemaScreen width={Math.min(frame.width, width * scale)} />
      <ScrollView
        ref={down}
        nestedScrollEnabled
        scrollEnabled={!pinch}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (scrolled.current.y = nativeEvent.contentOffset.y)}
        contentContainerStyle={{ paddingBottom: hasButton && scale > wholeScale ? BUTTON_ROOM : 0 }}
      >
        <ScrollView
          ref={across}
          horizontal
          scrollEnabled={!pinch}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => (scrolled.current.x = nativeEvent.contentOffset.x)}
          // A phone can scroll only as far as the size that it has laid out.
          onContentSizeChange={recentre}
          contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
        >
          <Column style={[PAN_ONLY, { width: width * scale, height: height * scale }]}>
            <Column style={{ width, height, transformOrigin: 'top left', transform: [{ scale }] }}>
              {children}
            </Column>
          </Column>
        </ScrollView>
      </ScrollView>
      {hasButton && (
        <Column style={{ position: 'absolute', right: 16, bottom: 4 }}>
          <IconButton
            icon={scale < 1 ? ZoomIn : ZoomOut}
            label={scale < 1 ? 'Zoom in' : 'See the whole room'}
            onPress={() => moveTo({ scale: scale < 1 ? 1 : wholeScale, centre: middle() })}
          />
        </Column>
      )}
    </Column>
  );
}
