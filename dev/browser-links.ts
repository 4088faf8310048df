import type { Unsubscribe } from '../src/device/notification-service';

/** Takes links from the address's fragment: `preview.html#worklane://domains/…`. */
export function addBrowserLinkListener(listener: (url: string) => void): Unsubscribe {
  function consumeFragment(): void {
    if (location.hash) {
      listener(location.hash.slice(1));
      history.replaceState(null, '', location.pathname + location.search);
    }
  }
  consumeFragment();
  window.addEventListener('hashchange', consumeFragment);
  return () => window.removeEventListener('hashchange', consumeFragment);
}
