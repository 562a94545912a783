import { createContext } from 'react';

/** Resolves to true if the sheet may close. */
export type DismissGuard = () => Promise<boolean>;

/** The guards of the nearest sheet, or null outside a sheet. */
export const DismissGuardContext = createContext<Set<DismissGuard> | null>(
  null,
);
