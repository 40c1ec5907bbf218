import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { Video } from '../../device/media';
import { Callout } from '../../ui/callout';
import { Column } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Sheet } from '../../ui/sheet';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** Plays an uploaded video or recording, when asked to. */
export function UploadPreview({ label, url, size }: { label: string; url: string; size: number }) {
  const [state, setState] = useState<'closed' | 'playing' | 'failed'>('closed');
  const backgroundColor = useColours().brand;
  return (
    <>
      <Touchable aria-label={`Play ${label.toLowerCase()}`} onPress={() => setState('playing')}>
        <Picture url={null} width={size} height={size} placeholder={Play} />
      </Touchable>
      {state !== 'closed' && (
        <Sheet title={label} onClose={() => setState('closed')}>
          {state === 'failed' ? (
            <Callout tone="bad">The preview didn’t load. The file is still uploaded.</Callout>
          ) : (
            <Column
              style={{ aspectRatio: 16 / 9, borderRadius: radius.card, overflow: 'hidden', backgroundColor }}
            >
              <Video url={url} onError={() => setState('failed')} />
            </Column>
          )}
        </Sheet>
      )}
    </>
  );
}
