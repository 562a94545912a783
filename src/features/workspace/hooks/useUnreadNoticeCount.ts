import { createContext, useContext } from 'react';

/** Supplied by the notices feature, which also counts this phone's reminders. */
export const UnreadNoticeCountContext = createContext(0);

export function useUnreadNoticeCount(): number {
  return useContext(UnreadNoticeCountContext);
}
