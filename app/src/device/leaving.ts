/** Asks before a browser's Back, reload or closed tab, until the returned function is called. A phone has none. */
export const guardBrowserExits = (_ask: (go: () => void) => void): (() => void) | undefined => undefined;
