import { RequestProgress } from '@/features/clientRequests';
import { JobDetailScreen } from '@/features/jobs';
import { JobQuotes } from '@/features/quotes';
import type { ScreenProps } from '@/shared/navigation/routes';

/** Adds the sections of features that import `jobs`, which cannot import them in turn. */
export function JobDetailRoute(props: ScreenProps<'JobDetail'>) {
  return (
    <JobDetailScreen
      {...props}
      renderSections={job => (
        <>
          <RequestProgress job={job} />
          <JobQuotes job={job} />
        </>
      )}
    />
  );
}
