import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState } from 'react';
import { serverUrl } from '../../api/address';
import { Empty } from '../../ui/states';

/** Loads and plays as soon as it is rendered. */
export function Trailer({ url }: { url: string }) {
  const [attempt, setAttempt] = useState(0);
  return <Player key={attempt} url={url} onRetry={() => setAttempt(attempt + 1)} />;
}

function Player({ url, onRetry }: { url: string; onRetry: () => void }) {
  const player = useVideoPlayer(serverUrl(url));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  // In a browser, a player ignores `play` until its view has mounted.
  useEffect(() => player.play(), [player]);

  if (status === 'error') {
    return (
      <Empty
        icon={VideoOff}
        tone="muted"
        title="The trailer didn’t load"
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <VideoView
      player={player}
      playsInline
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
