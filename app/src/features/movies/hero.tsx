import type { Movie } from '@faaji/contract/api/movies';
import { useFocusEffect } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useCallback, useId, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Column, Row, Words } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { useColumnWidth } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { Theme } from '../../ui/theme';
import { dark, radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { formatRuntime, POSTER_RATIO, Rating, Stamp } from './marks';
import { Trailer } from './trailer';

/** The band of a poster that shows, in poster widths from its top. Its own lettering lies below. */
const CROP = { top: 0.14, height: 0.96 };
/** A poster's subject stands low, so a shorter band loses more sky than ground. */
const SHARE_LOST_FROM_TOP = 0.6;
/** The title starts where the picture has already faded out. */
const OVERLAP = 20;
const FADE_HEIGHT = 56;
const BUTTONS_HEIGHT = 64;
/** On a short phone the picture gives way, so that the first showtimes are in view. */
const SHARE_OF_WINDOW = 0.44;
const TRAILER_RATIO = 9 / 16;

/** The top of a movie's page. It is dark in both themes, like the room that the movie is shown in. */
export function Hero({ movie }: { movie: Movie }) {
  const width = useColumnWidth();
  const posterHeight = Math.min(width * CROP.height, useWindowDimensions().height * SHARE_OF_WINDOW);
  const [playing, setPlaying] = useState(false);
  useFocusEffect(useCallback(() => () => setPlaying(false), []));
  const height = playing
    ? Math.max(posterHeight, width * TRAILER_RATIO + BUTTONS_HEIGHT + OVERLAP)
    : posterHeight;

  return (
    <Theme alwaysDark>
      <Column
        style={{
          backgroundColor: dark.canvas,
          borderBottomLeftRadius: radius.sheet,
          borderBottomRightRadius: radius.sheet,
        }}
      >
        <Column style={{ height, marginBottom: -OVERLAP, overflow: 'hidden' }}>
          {playing && movie.trailerUrl ? (
            <Column grow justify="center" style={{ marginTop: BUTTONS_HEIGHT, marginBottom: OVERLAP }}>
              <Trailer url={movie.trailerUrl} />
            </Column>
          ) : (
            <Poster movie={movie} width={width} height={height} />
          )}
        </Column>
        <Column gap={8} padding={16}>
          <Row wrap>
            <Words>
              <Heading level={1}>{movie.title}</Heading>
            </Words>
            {movie.trailerUrl ? (
              <TrailerButton playing={playing} onPress={() => setPlaying(!playing)} />
            ) : null}
          </Row>
          <Row wrap>
            {movie.isImax && <Stamp label="IMAX" solid />}
            <Stamp label={movie.certificate} />
            <Rating rating={movie.rating} />
            <Text variant="small" colour="muted">
              {formatRuntime(movie.runtimeMinutes)} · {movie.genre}
            </Text>
          </Row>
          <Text variant="small" colour="muted">
            {movie.plot}
          </Text>
        </Column>
      </Column>
    </Theme>
  );
}

function Poster({ movie, width, height }: { movie: Movie; width: number; height: number }) {
  const top = width * CROP.top + (width * CROP.height - height) * SHARE_LOST_FROM_TOP;
  const fadeId = useId();
  return (
    <>
      <Column style={{ marginTop: -top }}>
        <Picture
          url={movie.posterUrl}
          label={`Poster of ${movie.title}`}
          width={width}
          height={width * POSTER_RATIO}
          corner={0}
          placeholder={Film}
        />
      </Column>
      <Svg aria-hidden width={width} height={FADE_HEIGHT} style={{ position: 'absolute', bottom: -1 }}>
        <Defs>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={dark.canvas} stopOpacity={0} />
            <Stop offset="0.9" stopColor={dark.canvas} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={FADE_HEIGHT} fill={`url(#${fadeId})`} />
      </Svg>
    </>
  );
}

function TrailerButton({ playing, onPress }: { playing: boolean; onPress: () => void }) {
  const Mark = playing ? X : Play;
  return (
    <Touchable
      aria-label={playing ? 'Close trailer' : 'Play trailer'}
      onPress={onPress}
      style={{ paddingLeft: 6, paddingRight: 16, borderRadius: radius.round, backgroundColor: dark.ink }}
    >
      <Row>
        <Column padding={8} style={{ borderRadius: radius.round, backgroundColor: dark.canvas }}>
          <Mark size={16} color={dark.ink} fill={dark.ink} />
        </Column>
        <Text variant="small" strong colour="canvas">
          {playing ? 'Close' : 'Trailer'}
        </Text>
      </Row>
    </Touchable>
  );
}
