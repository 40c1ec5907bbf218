/** Keeps the app's own files on the device. On a phone, the app store does that. */
export function keepAppInstalled(): void {}

/** If a new release is ready, a function that restarts the app into it. */
export const useNewRelease = (): (() => void) | undefined => undefined;
