export * from './BrandHeader';
export * from './FormScrollView';
export * from './RevealedView';
export * from './ScreenBody';
export * from './ScreenFrame';
export * from './StackLayout';
