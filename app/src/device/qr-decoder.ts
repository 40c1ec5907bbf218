import BarcodeScanning, { BarcodeFormat } from '@react-native-ml-kit/barcode-scanning';

/** A phone's decoders are part of the app, so there is nothing to fetch. */
export const loadQrDecoder = (): Promise<void> => Promise.resolve();

export async function readQrCodes(imageUri: string): Promise<string[]> {
  const codes = await BarcodeScanning.scan(imageUri);
  return codes.filter(({ format }) => format === BarcodeFormat.QR_CODE).map(({ value }) => value);
}
