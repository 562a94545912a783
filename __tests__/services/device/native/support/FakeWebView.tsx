import { screen } from '@testing-library/react-native';
import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

export const injectJavaScript = jest.fn();

/** Stands in for react-native-webview and exposes its props to the test. */
export function WebView({ ref, ...props }: { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return <View testID="web-view" {...props} />;
}

export function getWebView() {
  return screen.getByTestId('web-view');
}
