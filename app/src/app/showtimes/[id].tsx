export { SeatsScreen as default } from '../../features/movies/seats/seats-screen';
