export { MovieScreen as default } from '../../features/movies/movie-screen';
