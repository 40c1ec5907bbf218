import BarcodeScanning, { BarcodeFormat } from '@react-native-ml-kit/barcode-scanning';

/** A phone's decoders are part of the app, so there is nothing to fetch. */
export const loadQrDecoder = (): Promise<void> => Promise.resolve();

export async function readQrCodes(imageUri: string): Promise<string[]> {
  const codes = await BarcodeScanning.scan(imageUri);
  // On Android, a code that holds bytes and not text has a null value.
  return codes
    .filter(({ format, value }) => format === BarcodeFormat.QR_CODE && value)
    .map(({ value }) => value);
}
