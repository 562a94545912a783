export * from './ActionMenu';
export * from './ConfirmProvider';
export * from './SelectSheet';
export * from './Sheet';
export type { SheetProps } from './SheetFrame';
export * from './SheetActions';
