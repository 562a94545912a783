import { Platform } from 'react-native';

/** `jest.restoreAllMocks()` restores the default, which is iOS. */
export function setPlatform(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
}
