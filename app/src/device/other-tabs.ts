/** Hears when another copy of the app changes what is stored under a key. A phone runs only one copy. */
export function onChangeInOtherTab(_key: string, _listener: () => unknown): void {}
