import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeSignaturePad } from '@/services/device/native/NativeSignaturePad';

import { getWebView, injectJavaScript } from './support/FakeWebView';

jest.mock('react-native-webview', () => require('./support/FakeWebView'));

const SIGNATURE_PNG = 'data:image/png;base64,iVBORw0KGgoSignature';
const onChange = jest.fn();

function postMessage(data: string) {
  fireEvent(getWebView(), 'message', { nativeEvent: { data } });
}

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <NativeSignaturePad accessibilityLabel="Signature" onChange={onChange} />,
  );
});

test('has an accessibility label', () => {
  expect(screen.getByLabelText('Signature')).toBeOnTheScreen();
});

test('requests the image at the end of a stroke', () => {
  postMessage('END');

  expect(injectJavaScript).toHaveBeenCalledWith('readSignature();true;');
});

test('passes the image to onChange', () => {
  postMessage(SIGNATURE_PNG);

  expect(onChange).toHaveBeenCalledWith(SIGNATURE_PNG);
});

test('an empty canvas does not call onChange', () => {
  postMessage('EMPTY');

  expect(onChange).not.toHaveBeenCalled();
});

test('a stroke does not reload the page', () => {
  const { source } = getWebView().props;

  postMessage(SIGNATURE_PNG);

  expect(getWebView().props.source).toBe(source);
});

test('restores the signature after the web content process terminates', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  postMessage(SIGNATURE_PNG);

  fireEvent(getWebView(), 'contentProcessDidTerminate');

  expect(getWebView().props.source.html).toContain(SIGNATURE_PNG);
});
