import notifee, { EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';

import { logFailure } from '../../runtime/logFailure';
import type { PushMessage, PushService } from '../types';

interface NotificationEvents {
  subscribe: PushService['onMessage'];
  /** Allows another press of `id`, for a notification that is scheduled again. */
  resetPress(id: string): void;
}

function toPushMessage({ type, detail }: Event): PushMessage | null {
  const { id, data } = detail.notification ?? {};
  const isRelevant = type === EventType.PRESS || type === EventType.DELIVERED;
  if (!isRelevant || !id || !data?.link) {
    return null;
  }
  return {
    id,
    event: type === EventType.PRESS ? 'pressed' : 'delivered',
    payload: {
      title: String(data.title),
      body: String(data.body),
      link: String(data.link),
    },
  };
}

/** Merges Notifee's three event sources into one stream without duplicates. */
export function observeNotificationEvents(): NotificationEvents {
  const listeners = new Set<(message: PushMessage) => void>();
  const pressedIds = new Set<string>();
  let pendingPress: PushMessage | null = null;

  function handleEvent(event: Event): void {
    const message = toPushMessage(event);
    if (!message) {
      return;
    }
    if (message.event === 'pressed') {
      if (pressedIds.has(message.id)) {
        return;
      }
      pressedIds.add(message.id);
      pendingPress = listeners.size === 0 ? message : null;
    }
    listeners.forEach(listener => listener(message));
  }

  /** iOS reports the press that launched the app as an ordinary event. */
  async function handleAndroidLaunchPress(): Promise<void> {
    const detail = await notifee.getInitialNotification();
    if (detail) {
      handleEvent({ type: EventType.PRESS, detail });
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (pendingPress) {
        const message = pendingPress;
        pendingPress = null;
        listener(message);
      }
      // This needs the activity, which does not exist when the bundle loads.
      // The activity keeps its launch intent, so a later subscriber must not read it.
      if (Platform.OS === 'android' && listeners.size === 1) {
        handleAndroidLaunchPress().catch(logFailure('getInitialNotification'));
      }
      return () => {
        listeners.delete(listener);
      };
    },

    resetPress(id) {
      pressedIds.delete(id);
    },
  };
}
