import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google host. configure() also drops every
  // listener, so it must precede the first subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let lastIsConnected: boolean | undefined;

      const removeNetInfoListener = NetInfo.addEventListener(state => {
        // null means unknown, and must not stop a request.
        const isConnected = state.isConnected !== false;
        if (isConnected !== lastIsConnected) {
          lastIsConnected = isConnected;
          listener(isConnected);
        }
      });
      // iOS reports no change that happens while the app is in the background.
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          if (appState === 'active') {
            void NetInfo.refresh();
          }
        },
      );

      return () => {
        removeNetInfoListener();
        appStateSubscription.remove();
      };
    },
  };
}
