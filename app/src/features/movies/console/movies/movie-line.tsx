import type { ListedMovie } from '@faaji/contract/api/cinema-shapes';
import Film from 'lucide-react-native/icons/film';
import { Pictured } from '../../../../core/console/table';
import { Picture } from '../../../../ui/picture';
import { formatRuntime, POSTER_RATIO } from '../../marks';

const POSTER_WIDTH = 32;

export const MovieLine = ({ movie }: { movie: ListedMovie }) => (
  <Pictured
    title={movie.title}
    detail={[
      movie.genre,
      formatRuntime(movie.runtimeMinutes),
      movie.certificate,
      !movie.trailerUrl && 'No trailer',
    ]
      .filter(Boolean)
      .join(' · ')}
  >
    <Picture
      url={movie.posterUrl}
      width={POSTER_WIDTH}
      height={POSTER_WIDTH * POSTER_RATIO}
      placeholder={Film}
      corner={4}
    />
  </Pictured>
);
