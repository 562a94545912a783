import { resetModulesForPlatform } from './services/device/native/support/platform';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

/** Every other library loads its real JavaScript above these native modules. */
function installNativeModules() {
  const eventEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };
  const scriptURL = 'http://192.168.1.20:8081/index.bundle';

  Object.assign(require('react-native').NativeModules, {
    HtmlToPdf: {},
    NotifeeApiModule: {
      ...eventEmitter,
      getInitialNotification: async () => null,
    },
    RNCDatePicker: {},
    RNCNetInfo: {
      ...eventEmitter,
      configure: jest.fn(),
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
    RNCWebViewModule: {},
    RNDocumentPicker: {},
    RNEncryptedStorage: { getItem: async () => null },
    RNFSManager: eventEmitter,
    RNShare: { getConstants: () => ({}) },
    SourceCode: { getConstants: () => ({ scriptURL }) },
  });
}

describe.each(['ios', 'android'] as const)('the phone entry on %s', os => {
  test('renders the sign-in screen', async () => {
    resetModulesForPlatform(os);
    installNativeModules();
    const { AppRegistry } = require('react-native');
    const { render } = require('@testing-library/react-native/pure');
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

    require('../index');
    expect(registerComponent).toHaveBeenCalledWith(
      'Plantroom',
      expect.any(Function),
    );
    const getRoot = registerComponent.mock
      .lastCall?.[1] as () => React.ComponentType;
    const view = render(require('react').createElement(getRoot()));

    expect(await view.findByRole('button', { name: 'Sign in' })).toBeTruthy();
    view.unmount();
  });
});
