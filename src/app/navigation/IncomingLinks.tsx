import {
  createContext,
  type PropsWithChildren,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useReminderScheduler } from '@/features/reminders';
import { useDevice } from '@/services/device/DeviceContext';
import { logFailure } from '@/services/runtime/logFailure';
import { Observable } from '@/services/runtime/Observable';
import { useObservable } from '@/services/runtime/useObservable';
import { useRequiredContext } from '@/services/runtime/useRequiredContext';
import { useToast } from '@/shared/components';
import { LINK_PREFIX, useOpenLink } from '@/shared/navigation/links';

const PendingLinkContext = createContext<Observable<string | null> | null>(
  null,
);

/** Holds the last link from the system or a notification until it can open. */
export function IncomingLinkProvider({ children }: PropsWithChildren) {
  const { push } = useDevice();
  const scheduler = useReminderScheduler();
  const [pendingLink] = useState(() => new Observable<string | null>(null));

  useEffect(() => {
    async function readInitialLink(): Promise<void> {
      receiveLink(await Linking.getInitialURL());
    }
    function receiveLink(link: string | null | undefined): void {
      if (link?.startsWith(LINK_PREFIX)) {
        pendingLink.setValue(link);
      }
    }
    readInitialLink().catch(logFailure('getInitialURL'));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      receiveLink(url),
    );
    const unsubscribe = push.onMessage(({ id, event, payload }) => {
      if (event === 'pressed') {
        scheduler.recordPress(id);
        receiveLink(payload.link);
      }
    });
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, [push, scheduler, pendingLink]);

  return (
    <PendingLinkContext value={pendingLink}>{children}</PendingLinkContext>
  );
}

/** Mount it once the signed-in navigator is ready. */
export function IncomingLinkOpener() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const showToast = useToast();
  const pendingLink = useRequiredContext(
    PendingLinkContext,
    'IncomingLinkProvider',
  );
  const link = useObservable(pendingLink);

  useEffect(() => {
    if (link !== null) {
      pendingLink.setValue(null);
      if (!openLink(link)) {
        showToast(t('errors.codes.not_found'), 'error');
      }
    }
  }, [link, pendingLink, openLink, showToast, t]);

  return null;
}
