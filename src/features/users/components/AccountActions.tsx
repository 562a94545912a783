import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { User } from '@/services/api/types';
import {
  Button,
  InlineMessage,
  ListRow,
  RowGroup,
  SectionHeader,
  Sheet,
} from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';

import { useAccountStatus } from '../hooks/useAccountStatus';
import { useResendInvitation } from '../hooks/useResendInvitation';
import { SetPasswordForm } from './SetPasswordForm';

export function AccountActions({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const passwordSheet = useDisclosure();
  const { toggleActive, openJobCount, isBusy, error } = useAccountStatus(user);
  const invitation = useResendInvitation(user);
  return (
    <>
      <SectionHeader title={t('users.account')} />
      <RowGroup>
        {openJobCount > 0 && (
          <ListRow
            icon="clipboard-text-outline"
            tone={user.active ? 'info' : 'warning'}
            title={t('buildings.openJobs', { count: openJobCount })}
            subtitle={user.active ? null : t('users.reassignHint')}
            onPress={() =>
              navigation.navigate('JobList', { assigneeId: user.id })
            }
          />
        )}
        {user.active && !user.hasPassword && (
          <ListRow
            icon="email-outline"
            tone="warning"
            title={t('users.invitation.resend')}
            subtitle={t('users.invitation.resendHint')}
            hasChevron={false}
            onPress={invitation.resend}
          />
        )}
        <ListRow
          icon="key-outline"
          title={t('users.password.setTitle')}
          subtitle={user.hasPassword ? t('users.password.setHint') : null}
          onPress={passwordSheet.open}
        />
      </RowGroup>
      <InlineMessage message={error ?? invitation.error} />
      <Button
        label={t(user.active ? 'users.disable.action' : 'users.enable.action')}
        icon={user.active ? 'account-off-outline' : 'account-check-outline'}
        variant={user.active ? 'danger' : 'secondary'}
        isBusy={isBusy}
        onPress={toggleActive}
      />
      <Sheet
        isOpen={passwordSheet.isOpen}
        onClose={passwordSheet.close}
        isDismissible={false}
        title={t('users.password.setTitle')}
        subtitle={t('users.password.setConsequence', { name: user.fullName })}
      >
        <SetPasswordForm userId={user.id} onClose={passwordSheet.close} />
      </Sheet>
    </>
  );
}
