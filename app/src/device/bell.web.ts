import bell from '../../assets/sounds/bell.wav';

/** A browser stays silent until the page has been tapped once. */
export const ringBell = (): Promise<boolean> =>
  new Audio(bell).play().then(
    () => true,
    () => false,
  );
