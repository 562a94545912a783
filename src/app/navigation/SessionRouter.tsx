import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, View } from 'react-native';

import { NoticesProvider } from '@/features/notices';
import { ReminderReconciler } from '@/features/reminders';
import { useSession } from '@/services/session/SessionProvider';
import { WorkspaceProvider } from '@/services/workspace/WorkspaceProvider';
import { ErrorState } from '@/shared/components';
import { useTheme } from '@/theme';

import { RootNavigator } from './RootNavigator';

export function SessionRouter() {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { state, manager } = useSession();

  switch (state.status) {
    case 'loading':
      return (
        <View style={tw`flex-1 items-center justify-center bg-header`}>
          <StatusBar barStyle="light-content" />
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.onHeader}
          />
        </View>
      );
    case 'failed':
      return (
        <ErrorState
          title={t('workspace.storageFailed.title')}
          message={t('workspace.storageFailed.message')}
          onRetry={() => manager.restore()}
        />
      );
    case 'signedOut':
      return <RootNavigator isSignedIn={false} />;
    case 'signedIn':
      return (
        // A role change closes the screens that the new role may not see.
        <WorkspaceProvider
          key={`${state.claims.userId}:${state.claims.role}`}
          workspace={state.workspace}
        >
          <ReminderReconciler />
          <NoticesProvider>
            <RootNavigator isSignedIn />
          </NoticesProvider>
        </WorkspaceProvider>
      );
  }
}
