import { createContext, use } from 'react';
import type { DeviceServices } from '@/device/types';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) throw new Error('useDeviceServices must be called inside <App>');
  return services;
}
