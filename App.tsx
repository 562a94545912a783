import { ErrorBoundary } from '@/app/components/ErrorBoundary';
import { SessionRouter } from '@/app/navigation/SessionRouter';
import { RootProviders } from '@/app/providers/RootProviders';
import type { DeviceServices } from '@/services/device/types';
import { ThemeProvider } from '@/theme';

interface AppProps {
  device: DeviceServices;
  /** Absolute, without a trailing slash. */
  apiUrl: string;
}

export default function App({ device, apiUrl }: AppProps) {
  return (
    <ThemeProvider>
      {' '}
      <RootProviders device={device} apiUrl={apiUrl}>
        <ErrorBoundary>
          <SessionRouter />
        </ErrorBoundary>
      </RootProviders>
    </ThemeProvider>
  );
}
