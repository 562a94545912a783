import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { useDevice } from '../device/DeviceContext';
import { openWebSocket } from '../live/socket';
import { systemClock } from '../runtime/clock';
import { useObservable } from '../runtime/useObservable';
import { useRequiredContext } from '../runtime/useRequiredContext';
import { SessionManager, type SessionState } from './SessionManager';

const SessionContext = createContext<SessionManager | null>(null);

interface SessionProviderProps extends PropsWithChildren {
  apiUrl: string;
}

export function SessionProvider({ apiUrl, children }: SessionProviderProps) {
  const device = useDevice();
  const [manager] = useState(
    () =>
      new SessionManager({
        apiUrl,
        device,
        fetch: (request, init) => fetch(request, init),
        openSocket: openWebSocket,
        clock: systemClock,
      }),
  );

  useEffect(() => {
    manager.restore();
    return () => manager.suspend();
  }, [manager]);

  return <SessionContext value={manager}>{children}</SessionContext>;
}

export function useSession(): { state: SessionState; manager: SessionManager } {
  const manager = useRequiredContext(SessionContext, 'SessionProvider');
  return { state: useObservable(manager.state), manager };
}
