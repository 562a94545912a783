export * from './useAnnouncement';
export * from './useDisclosure';
export * from './useFormat';
export * from './useNow';
export * from './useUnsavedChangesGuard';
