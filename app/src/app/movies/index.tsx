export { MoviesScreen as default } from '../../features/movies/movies-screen';
