import { useCollection } from '@/services/workspace/hooks';

export function useUnreadNoticeCount(): number {
  return [...useCollection('notices').values()].filter(notice => !notice.read)
    .length;
}
