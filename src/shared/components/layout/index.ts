export * from './BrandHeader';
export * from './ScreenBody';
export * from './ScreenFrame';
export * from './StackLayout';
