import { launchImageLibraryAsync } from 'expo-image-picker';
import { readQrCodes } from './qr-decoder';

/** The QR codes in a photo that the person picks, or nothing if they pick none. */
export async function scanPickedPhoto(): Promise<string[] | undefined> {
  const photo = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  return photo && readQrCodes(photo.uri);
}
