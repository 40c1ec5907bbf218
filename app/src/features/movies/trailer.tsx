import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { Video } from '../../device/media';
import { Empty } from '../../ui/states';

/** Loads and plays as soon as it is rendered. */
export function Trailer({ url }: { url: string }) {
  const [failed, setFailed] = useState(false);
  if (!failed) return <Video url={url} onError={() => setFailed(true)} />;
  return (
    <Empty
      icon={VideoOff}
      tone="muted"
      title="The trailer didn’t load"
      action={{ label: 'Try again', onPress: () => setFailed(false) }}
    />
  );
}
