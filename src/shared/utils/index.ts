export * from './dates';
export * from './decimal';
export * from './formatter';
export * from './memoizeSelector';
export * from './search';
export * from './text';
export * from './validation';
