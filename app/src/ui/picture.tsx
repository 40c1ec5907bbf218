import { imageAtWidth } from '@faaji/contract/images';
import { useState } from 'react';
import { PixelRatio } from 'react-native';
import { serverUrl } from '../api/address';
import { Image } from '../device/image';
import { Adire } from './adire';
import { type Glyph, IconDisc } from './icon';
import { Column } from './layout';
import { useColours } from './theme';
import { radius } from './tokens';

/** Beyond this, more pixels cost data that the eye does not notice. */
const MAX_DENSITY = 1.5;
const PLACEHOLDER_COLUMNS = 4;

interface Props {
  url: string | null;
  width: number;
  height: number;
  /** Drawn on adire cloth when there is no image, or it fails to load. */
  placeholder: Glyph;
  /** Leave it out where the words beside the picture say the same. */
  label?: string;
  corner?: number;
}

export function Picture({ url, width, height, placeholder, label, corner = radius.control }: Props) {
  const { brand } = useColours();
  const [failedUrl, setFailedUrl] = useState<string>();
  const cell = width / PLACEHOLDER_COLUMNS;
  return (
    <Column style={{ width, height, borderRadius: corner, overflow: 'hidden', backgroundColor: brand }}>
      {url && url !== failedUrl ? (
        <Image
          url={serverUrl(imageAtWidth(url, width * Math.min(PixelRatio.get(), MAX_DENSITY)))}
          label={label ?? ''}
          onError={() => setFailedUrl(url)}
          width={width}
          height={height}
        />
      ) : (
        <Column grow role={label ? 'img' : undefined} aria-label={label && `${label}, not available`}>
          <Adire columns={PLACEHOLDER_COLUMNS} rows={Math.ceil(height / cell)} cell={cell} />
          <Column align="center" justify="center" style={{ position: 'absolute', width, height }}>
            <IconDisc glyph={placeholder} size={Math.min(64, width / 2)} />
          </Column>
        </Column>
      )}
    </Column>
  );
}
