import type { Film } from '@faaji/contract/api/cinema-shapes';
import FilmIcon from 'lucide-react-native/icons/film';
import { TwoLines } from '../../../../core/console/table';
import { Column, Row } from '../../../../ui/layout';
import { Picture } from '../../../../ui/picture';
import { formatRuntime, POSTER_RATIO } from '../../marks';

const POSTER_WIDTH = 32;

export const FilmLine = ({ film }: { film: Film }) => (
  <Row gap={12} style={{ alignSelf: 'stretch' }}>
    <Picture
      url={film.posterUrl}
      width={POSTER_WIDTH}
      height={POSTER_WIDTH * POSTER_RATIO}
      placeholder={FilmIcon}
      corner={4}
    />
    <Column grow>
      <TwoLines
        title={film.title}
        detail={[film.genre, formatRuntime(film.runtimeMinutes), film.certificate].join(' · ')}
      />
    </Column>
  </Row>
);
