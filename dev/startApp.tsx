import { createRoot } from 'react-dom/client';
import App from '../App';
import { blockRequestsWhileDisconnected } from './device/connectivity';
import { createBrowserDevice } from './device/createBrowserDevice';
import {
  addFontScaleToDimensions,
  scaleMountedText,
  setFontScale,
} from './device/fontScale';
import { InMemoryPushService } from './device/InMemoryPushService';
import { nameDialogs } from './device/nameDialogs';
import { NotificationBanner } from './device/NotificationBanner';
import { changeSetting, isSettingOn } from './phoneSettings';

export function startApp(container: HTMLElement): void {
  const apiUrl = `${window.location.origin}/api`;
  const push = new InMemoryPushService(() =>
    isSettingOn('notificationsDenied') ? 'denied' : 'granted',
  );
  // The dev controls name the iframe after the account, to give each its own phone.
  const device = createBrowserDevice({ phoneName: window.name, push });

  blockRequestsWhileDisconnected(apiUrl);
  addFontScaleToDimensions();
  nameDialogs();
  window.previewControls = {
    changeSetting,
    setFontScale,
    scaleMountedText,
    deliverPush: payload => push.deliver(crypto.randomUUID(), payload),
    getScheduledIds: () => push.getScheduledIds(),
  };

  createRoot(container).render(
    <>
      <App device={device} apiUrl={apiUrl} />
      <NotificationBanner push={push} />
    </>,
  );
}
