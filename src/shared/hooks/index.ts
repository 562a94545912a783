export * from './useAnnouncement';
export * from './useDebouncedValue';
export * from './useDisclosure';
export * from './useFormat';
export * from './useListEditor';
export * from './useNow';
export * from './useUnsavedChangesGuard';
