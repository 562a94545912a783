export * from './ActionMenu';
export * from './ConfirmProvider';
export * from './RemoveButton';
export * from './SelectSheet';
export * from './Sheet';
export * from './SheetActions';
export type { SheetProps } from './SheetFrame';
