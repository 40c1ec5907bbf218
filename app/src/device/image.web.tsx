import type * as onPhones from './image';

// The browser caches and crops by itself, so expo-image would only add to the download.
export const Image: typeof onPhones.Image = ({ url, label, ...rest }) => (
  <img loading="lazy" decoding="async" src={url} alt={label} style={{ objectFit: 'cover' }} {...rest} />
);
