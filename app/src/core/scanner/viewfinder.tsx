import { useIsFocused } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type Ref, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { QrCamera } from '../../device/camera';
import { useCameraAccess } from '../../device/camera-access';
import { IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useColours } from '../../ui/theme';
import type { Colour } from '../../ui/tokens';
import { NoCamera } from './no-camera';
import { trackSightings } from './sightings';

const CORNERS = 'M2 22V12Q2 2 12 2H22M78 2H88Q98 2 98 12V22M98 78V88Q98 98 88 98H78M22 98H12Q2 98 2 88V78';

export interface ViewfinderHandle {
  /** Reads whatever is in view as if it had just been presented. */
  rescan: () => void;
}

interface Props {
  /** Called once each time a code comes into view. */
  onCode: (code: string) => void;
  /** The picture stays live, and a new code waits its turn. */
  paused?: boolean;
  frameColour?: Colour;
  ref?: Ref<ViewfinderHandle>;
}

/** A live QR scanner that takes the room left in a column, and asks for the camera if it must. */
export function Viewfinder({ onCode, paused, frameColour = 'ink', ref }: Props) {
  const colours = useColours();
  const inFront = useIsFocused();
  const { access, ask } = useCameraAccess();
  const [failed, setFailed] = useState(false);
  const [torch, setTorch] = useState(false);
  const [sightings] = useState(trackSightings);
  useImperativeHandle(ref, () => ({ rescan: sightings.forget }));

  const read = (code: string) => {
    if (sightings.isNew(code, Date.now(), paused)) onCode(code);
  };

  return (
    <Column justify="center" style={{ flexGrow: 1, minHeight: 140, backgroundColor: colours.surface }}>
      {access && access !== 'granted' && <NoCamera reason={access} onRetry={ask} />}
      {failed && <NoCamera reason="failed" onRetry={() => setFailed(false)} />}
      {access === 'granted' && !failed && inFront && (
        <>
          <QrCamera torch={torch} onRead={read} onFailure={() => setFailed(true)} />
          <Column
            role="img"
            aria-label="Camera view"
            padding={16}
            align="center"
            style={StyleSheet.absoluteFill}
          >
            <Svg width="70%" height="100%" viewBox="0 0 100 100" fill="none" strokeLinecap="round">
              <Path d={CORNERS} stroke={colours.scrim} strokeWidth={3.5} />
              <Path d={CORNERS} stroke={colours[frameColour]} strokeWidth={2} />
            </Svg>
          </Column>
          <Column style={{ position: 'absolute', top: 8, right: 16 }}>
            <IconButton
              icon={torch ? FlashlightOff : Flashlight}
              label={torch ? 'Turn the torch off' : 'Turn the torch on'}
              onPress={() => setTorch(!torch)}
            />
          </Column>
        </>
      )}
    </Column>
  );
}
