import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { PushMessage } from '@/services/device/types';
import type { InMemoryPushService } from './InMemoryPushService';

interface NotificationBannerProps {
  push: InMemoryPushService;
}

/** Stays until it is tapped or dismissed: the preview has no notification centre. */
export function NotificationBanner({ push }: NotificationBannerProps) {
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(() => push.onMessage(setMessage), [push]);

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
