/** Keeps the app's own files on the device. On a phone, the app store does that. */
export function keepAppInstalled(): void {}

/** Whether a restart would open a newer release. */
export const useNewRelease = (): boolean => false;
