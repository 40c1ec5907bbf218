import { Image as CachedImage } from 'expo-image';

interface Props {
  url: string;
  label: string;
  width: number;
  height: number;
  onError: () => void;
}

/** An image from the network, cropped to fill its box. */
export const Image = ({ url, label, width, height, onError }: Props) => (
  <CachedImage source={url} accessibilityLabel={label} onError={onError} style={{ width, height }} />
);
