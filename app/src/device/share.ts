import { Share } from 'react-native';

/** Offers text to other apps. Returns false where the device has no way to. */
export const offerText = (message: string): Promise<boolean> =>
  Share.share({ message }).then(
    () => true,
    // A browser reports a closed share sheet as an error.
    (error: unknown) => error instanceof Error && error.name === 'AbortError',
  );
