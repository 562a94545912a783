import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { createQueryClient, mirrorRecordCache } from './queryClient';
import type { Workspace } from './Workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

interface WorkspaceProviderProps extends PropsWithChildren {
  workspace: Workspace;
}

export function WorkspaceProvider({
  workspace,
  children,
}: WorkspaceProviderProps) {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => mirrorRecordCache(workspace.cache, queryClient),
    [workspace, queryClient],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useRefreshTriggers(workspace, queryClient);

  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}

/** Resumes work when the app returns to the foreground or the network returns. */
function useRefreshTriggers(
  workspace: Workspace,
  queryClient: QueryClient,
): void {
  const { connectivity } = useDevice();

  useEffect(() => {
    const refresh = (): void => {
      workspace.refresh();
      workspace.live.connect();
      queryClient.refetchQueries({
        type: 'active',
        predicate: query => query.state.status === 'error',
      });
    };
    let wasConnected = true;
    const unsubscribe = connectivity.subscribe(isConnected => {
      if (!isConnected) {
        workspace.sync.reportNetworkLoss();
      } else if (!wasConnected) {
        refresh();
      }
      wasConnected = isConnected;
    });
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refresh();
      } else if (state === 'background') {
        workspace.live.disconnect();
      }
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [workspace, queryClient, connectivity]);
}
