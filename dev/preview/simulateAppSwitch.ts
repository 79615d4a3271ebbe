const BACKGROUND_DURATION_MS = 200;

/** Sends the app to the background and back. In a browser, AppState follows `visibilityState`. */
export function simulateAppSwitch(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  setTimeout(() => {
    Reflect.deleteProperty(document, 'visibilityState');
    document.dispatchEvent(new Event('visibilitychange'));
  }, BACKGROUND_DURATION_MS);
}
