import { fireEvent, render } from '@testing-library/react-native';

import { NativePdfView } from '@/services/device/native/NativePdfView';

import { getWebView } from './support/FakeWebView';

jest.mock('react-native-webview', () => require('./support/FakeWebView'));

const PDF_BASE64 = 'JVBERi0xLjcKQWN0';
const onLoad = jest.fn();
const onError = jest.fn();

function postMessage(message: object) {
  fireEvent(getWebView(), 'message', {
    nativeEvent: { data: JSON.stringify(message) },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <NativePdfView
      base64={PDF_BASE64}
      accessibilityLabel="Act"
      backgroundColor="#f5f7f8"
      onLoad={onLoad}
      onError={onError}
    />,
  );
});

test('embeds the PDF in the page', () => {
  expect(getWebView().props.source.html.includes(PDF_BASE64)).toBe(true);
});

test('reports the page count', () => {
  postMessage({ type: 'loaded', pageCount: 2 });

  expect(onLoad).toHaveBeenCalledWith(2);
});

test('reports a corrupt PDF', () => {
  postMessage({ type: 'error', message: 'Invalid PDF structure.' });

  expect(onError).toHaveBeenCalledWith(new Error('Invalid PDF structure.'));
});

test.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports the web view event %s as an error',
  eventName => {
    fireEvent(getWebView(), eventName, {
      nativeEvent: { description: 'Failed' },
    });

    expect(onError).toHaveBeenCalledWith(expect.any(Error));
  },
);

test.each([
  ['about:blank', true],
  ['https://plantroom.example', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(
    expected,
  );
});
