import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Babel replaces this variable with its value at bundle time. */
declare const process: { env: { PLANTROOM_API_URL?: string } };

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

interface BuildSettings {
  configuredUrl: string | undefined;
  isDebugBuild: boolean;
  /** The URL from which the JavaScript bundle was loaded. */
  bundleUrl: string;
}

const DEV_API_PORT = 8000;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

/** Returns an absolute URL without a trailing slash. */
export function resolveApiUrl({
  configuredUrl = '',
  isDebugBuild,
  bundleUrl,
}: BuildSettings): string {
  if (!isDebugBuild && !HTTPS_URL_PATTERN.test(configuredUrl)) {
    throw new Error(
      `PLANTROOM_API_URL must be an https:// URL in a release build, got "${configuredUrl}".`,
    );
  }
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  // A debug build that cannot reach Metro loads an embedded file:// bundle.
  const metroHost = new URL(bundleUrl).hostname || 'localhost';
  return `http://${metroHost}:${DEV_API_PORT}`;
}

export function getApiUrl(): string {
  const sourceCode =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');

  return resolveApiUrl({
    configuredUrl: process.env.PLANTROOM_API_URL,
    isDebugBuild: __DEV__,
    bundleUrl: sourceCode.getConstants().scriptURL,
  });
}
