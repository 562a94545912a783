import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { PushMessage } from '@/services/device/types';
import type { InMemoryPushService } from './InMemoryPushService';

const DISPLAY_DURATION_MS = 10_000;

interface NotificationBannerProps {
  push: InMemoryPushService;
}

export function NotificationBanner({ push }: NotificationBannerProps) {
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(() => push.onMessage(setMessage), [push]);

  useEffect(() => {
    if (message?.event !== 'delivered') {
      return undefined;
    }
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (message?.event !== 'delivered') {
    return null;
  }
  return createPortal(
    <aside className="notification" aria-label="System notification">
      <button
        className="notification-content"
        onClick={() => push.press(message.id, message.payload)}
      >
        <small>Plantroom · now</small>
        <strong>{message.payload.title}</strong>
        {message.payload.body}
      </button>
      <button
        className="notification-dismiss"
        aria-label="Dismiss notification"
        onClick={() => setMessage(null)}
      >
        ×
      </button>
    </aside>,
    document.body,
  );
}
