// This must be the first import: uuid needs crypto.getRandomValues.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { getApiUrl } from '@/config/apiUrl';
import { createNativeDeviceServices } from '@/services/device/native';

import App from './App';
import { name as appName } from './app.json';

const apiUrl = getApiUrl();
// Created outside React, because Android runs Notifee's background handler
// without mounting a component.
const device = createNativeDeviceServices();

function Root() {
  return <App device={device} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
