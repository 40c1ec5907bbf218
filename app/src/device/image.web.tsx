import { useCallback, useState } from 'react';
import type * as onPhones from './image';

/** How near the edge of its list an image is fetched. A browser's own `loading="lazy"` looks screens ahead. */
const NEARBY = { rootMargin: '100px', scrollMargin: '100px' };

// The browser caches and crops by itself, so expo-image would only add to the download.
export const Image: typeof onPhones.Image = ({ url, label, ...rest }) => {
  const [wanted, setWanted] = useState(false);
  const watch = useCallback((image: HTMLImageElement) => {
    const observer = new IntersectionObserver((sightings) => {
      if (sightings.some(({ isIntersecting }) => isIntersecting)) setWanted(true);
    }, NEARBY);
    observer.observe(image);
    return () => observer.disconnect();
  }, []);

  return (
    <img
      ref={wanted ? undefined : watch}
      src={wanted ? url : undefined}
      alt={label}
      decoding="async"
      style={{ objectFit: 'cover', opacity: wanted ? 1 : 0 }}
      {...rest}
    />
  );
};
