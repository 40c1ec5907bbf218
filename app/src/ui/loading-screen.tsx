import { Screen } from './screen';
import { type Loadable, Loaded } from './states';

interface Props {
  title: string;
  query: Loadable<unknown>;
  skeleton?: number[];
}

/** Stands in for a screen that cannot be drawn at all until its query has answered. */
export const LoadingScreen = ({ title, ...loading }: Props) => (
  <Screen title={title}>
    <Loaded {...loading}>{() => null}</Loaded>
  </Screen>
);
