export * from './equipmentKinds';
