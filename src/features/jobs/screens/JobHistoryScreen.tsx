import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PagedList, StackScreen } from '@/features/workspace';
import { useWorkspace } from '@/services/workspace/hooks';
import { EmptyState, IconButton, Input, Pill, Text } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import { CommentCard } from '../components/CommentCard';
import { JobEventRow } from '../components/JobEventRow';
import { useJobDetail } from '../hooks/useJobDetail';
import { useJobHistory } from '../hooks/useJobHistory';
import type { UnsentComment } from '../utils/jobHistory';

function UnsentCommentCard({ comment }: { comment: UnsentComment }) {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  return (
    <CommentCard
      authorId={userId}
      text={comment.text}
      createdAt={comment.createdAt}
      pill={
        comment.state === 'failed' ? (
          <Pill
            label={t('jobs.history.notSent')}
            tone="danger"
            icon="alert-outline"
          />
        ) : (
          <Pill
            label={t('workspace.queued')}
            tone="warning"
            icon="cloud-upload-outline"
          />
        )
      }
    />
  );
}

export function JobHistoryScreen({ route }: ScreenProps<'JobHistory'>) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { jobId } = route.params;
  const { job } = useJobDetail(jobId);
  const history = useJobHistory(jobId, job?.title ?? '');
  return (
    <StackScreen
      title={t('jobs.history.title')}
      subHeader={
        job && (
          <Text variant="secondary" style={tw`text-center`}>
            {joinDetails(
              t('jobs.jobWithNumber', { number: job.number }),
              job.title,
            )}
          </Text>
        )
      }
      isScrollable={false}
      error={history.error}
      footer={
        <View style={tw`max-h-40`}>
          <Input
            label={t('jobs.history.comment')}
            placeholder={t('jobs.history.commentPlaceholder')}
            value={history.draft}
            onChangeText={history.setDraft}
            multiline
            isCompact
            trailing={
              <IconButton
                icon="send"
                label={t('jobs.history.send')}
                isDisabled={!history.canSend}
                onPress={history.sendComment}
              />
            }
          />
        </View>
      }
    >
      <PagedList
        query={history.query}
        keyExtractor={event => event.id}
        getItemType={event =>
          event.kind === 'commented' ? 'comment' : 'change'
        }
        renderItem={({ item }) => <JobEventRow event={item} />}
        header={
          history.unsentComments.length > 0 ? (
            <>
              {history.unsentComments.map(comment => (
                <UnsentCommentCard key={comment.id} comment={comment} />
              ))}
            </>
          ) : null
        }
        empty={
          <EmptyState
            icon="history"
            title={t('jobs.history.emptyTitle')}
            message={t('jobs.history.linkHint')}
          />
        }
      />
    </StackScreen>
  );
}
