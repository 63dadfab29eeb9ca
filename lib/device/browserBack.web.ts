/** The browser's own Back button resets the router without asking its screens, so it is caught earlier. */
export function onBrowserBack(listener: (event: Event) => void): () => void {
  const onNavigate = (event: NavigateEvent) =>
    event.navigationType === 'traverse' && event.cancelable && listener(event);
  window.navigation?.addEventListener('navigate', onNavigate);
  return () => window.navigation?.removeEventListener('navigate', onNavigate);
}
