import { Platform } from 'react-native';

/** `jest.restoreAllMocks()` restores the default, which is iOS. */
export function setPlatform(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
}

/**
 * Resets the module registry and loads React Native's own Platform module for
 * `os`, for code that reads the platform at import. Jest still resolves other
 * platform-specific files as iOS.
 */
export function resetModulesForPlatform(os: 'ios' | 'android') {
  jest.resetModules();
  jest.doMock('react-native/Libraries/Utilities/Platform', () => {
    // On Android, Platform.Version is the API level.
    const { default: platform } = jest.requireActual(
      `react-native/Libraries/Utilities/Platform.${os}.js`,
    );
    const Version = os === 'ios' ? '18.0' : 36;
    return { __esModule: true, default: { ...platform, Version } };
  });
}
