import type { Connectivity } from '@/services/device/types';
import { isSettingOn, subscribeToSettings } from '../phoneSettings';

function isConnected(): boolean {
  return navigator.onLine && !isSettingOn('airplaneMode');
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    let wasConnected = isConnected();
    function reportChange(): void {
      if (isConnected() !== wasConnected) {
        wasConnected = !wasConnected;
        listener(wasConnected);
      }
    }

    listener(wasConnected);
    window.addEventListener('online', reportChange);
    window.addEventListener('offline', reportChange);
    const unsubscribeFromSettings = subscribeToSettings(reportChange);
    return () => {
      window.removeEventListener('online', reportChange);
      window.removeEventListener('offline', reportChange);
      unsubscribeFromSettings();
    };
  },
};

/** Makes airplane mode fail requests and close WebSockets under `apiUrl`. */
export function blockRequestsWhileDisconnected(apiUrl: string): void {
  const browserFetch = window.fetch;
  window.fetch = async (input, init) => {
    const url = input instanceof Request ? input.url : String(input);
    if (url.startsWith(apiUrl) && !isConnected()) {
      throw new TypeError('Network request failed');
    }
    return browserFetch(input, init);
  };

  const socketUrlPrefix = apiUrl.replace(/^http/, 'ws');
  window.WebSocket = class extends window.WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (this.url.startsWith(socketUrlPrefix)) {
        const unsubscribe = connectivity.subscribe(hasConnection => {
          if (!hasConnection) {
            this.close();
          }
        });
        this.addEventListener('close', unsubscribe);
      }
    }
  };
}
