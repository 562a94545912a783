import { createContext, type PropsWithChildren } from 'react';
import { useRequiredContext } from '../runtime/useRequiredContext';
import type { DeviceServices } from './types';

const DeviceContext = createContext<DeviceServices | null>(null);

interface DeviceProviderProps extends PropsWithChildren {
  device: DeviceServices;
}

export function DeviceProvider({ device, children }: DeviceProviderProps) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceContext, 'DeviceProvider');
}
