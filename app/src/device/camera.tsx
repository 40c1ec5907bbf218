import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { loadQrDecoder } from './qr-decoder';

interface Props {
  torch: boolean;
  /** Called for every frame in which a code can be read. */
  onRead: (code: string) => void;
  onFailure: () => void;
}

/** Fills its parent with the back camera's picture, and keeps the screen on meanwhile. */
export function QrCamera({ torch, onRead, onFailure }: Props) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const [canDecode, setCanDecode] = useState(false);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    loadQrDecoder().then(
      () => setCanDecode(true),
      () => fail(),
    );
  }, []);

  // In a browser, expo-camera goes on calling the first listener that it was given.
  const listener = useRef(onRead);
  useEffect(() => {
    listener.current = onRead;
  });

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={canDecode ? ({ data }) => listener.current(data) : undefined}
      onMountError={onFailure}
    />
  );
}
