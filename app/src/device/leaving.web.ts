export function guardBrowserExits(ask: (go: () => void) => void): () => void {
  const guarding = new AbortController();
  const { signal } = guarding;
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });

  // The router hears of Back only once it has happened.
  function onNavigate(event: NavigateEvent) {
    if (event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    ask(() => {
      guarding.abort();
      navigation.traverseTo(event.destination.key);
    });
  }
  if ('navigation' in window) navigation.addEventListener('navigate', onNavigate, { signal });
  return () => guarding.abort();
}
