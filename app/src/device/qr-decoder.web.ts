import { scanFromURLAsync } from 'expo-camera';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// Read before the polyfill loads. expo-camera prefers the browser's own decoder, which costs no data.
const BUILT_IN = 'BarcodeDetector' in globalThis;

/** Fetches the decoder from our own server. Left alone, expo-camera would take it from a CDN. */
export async function loadQrDecoder(): Promise<void> {
  if (BUILT_IN) return;
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides: { locateFile: () => decoderUrl }, fireImmediately: true });
  } catch (error) {
    // The library would otherwise remember the failure.
    purgeZXingModule();
    throw error;
  }
}

export async function readQrCodes(imageUri: string): Promise<string[]> {
  await loadQrDecoder();
  return (await scanFromURLAsync(imageUri, ['qr'])).map(({ data }) => data);
}
