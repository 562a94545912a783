import { resolveApiUrl } from '@/config/apiUrl';

const debugBuild = {
  configuredUrl: undefined,
  isDebugBuild: true,
  bundleUrl: 'http://192.168.1.20:8081/index.bundle?platform=ios',
};
const releaseBuild = {
  isDebugBuild: false,
  bundleUrl: 'assets://index.android.bundle',
};

test("a debug build defaults to Metro's host on port 8000", () => {
  expect(resolveApiUrl(debugBuild)).toBe('http://192.168.1.20:8000');
});

test('a debug build with an embedded bundle defaults to localhost', () => {
  const bundleUrl = 'file:///Plantroom.app/main.jsbundle';

  expect(resolveApiUrl({ ...debugBuild, bundleUrl })).toBe(
    'http://localhost:8000',
  );
});

test('a debug build accepts a configured HTTP URL', () => {
  const configuredUrl = 'http://staging.local:9000';

  expect(resolveApiUrl({ ...debugBuild, configuredUrl })).toBe(configuredUrl);
});

test('a trailing slash is removed', () => {
  const configuredUrl = 'https://plantroom.example/api/';

  expect(resolveApiUrl({ ...releaseBuild, configuredUrl })).toBe(
    'https://plantroom.example/api',
  );
});

test.each([
  undefined,
  '',
  'http://plantroom.example',
  'plantroom.example',
  'https://',
  'https://plantroom.example?key=1',
])('a release build refuses %p', configuredUrl => {
  expect(() => resolveApiUrl({ ...releaseBuild, configuredUrl })).toThrow(
    'PLANTROOM_API_URL must be an https:// URL',
  );
});
