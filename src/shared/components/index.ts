export * from './form';
export * from './layout';
export * from './sheets';
export * from './ui';
