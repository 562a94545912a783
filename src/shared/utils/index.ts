export * from './dates';
export * from './decimal';
export * from './formatter';
export * from './search';
export * from './text';
export * from './validation';
