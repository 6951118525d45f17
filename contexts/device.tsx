import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { online } from '@/device/connections';
import { borrowDevice, type Device } from '@/device/device';
import { runInForeground } from '@/device/foreground';

const DeviceContext = createContext<Device | null>(null);

function createQueryClient(): QueryClient {
  // The clients retry by themselves, and name being offline as a failure rather than pausing.
  const queries = {
    retry: false,
    networkMode: 'always',
    refetchOnReconnect: 'always',
    gcTime: Infinity,
  } as const;
  return new QueryClient({
    defaultOptions: { queries, mutations: { networkMode: 'always', gcTime: 0 } },
  });
}

function keepQueriesFresh(client: QueryClient, device: Device): () => void {
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stops = [
    () => appState.remove(),
    online.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    // The screens should show the weather that a new event speaks of.
    device.inbox.arrivals.subscribe(() => void client.invalidateQueries({ queryKey: ['weather'] })),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Opens the phone's stored state, and renders its children once that is in memory. */
export function DeviceProvider({ children }: { children: ReactNode }): ReactNode {
  const [device, setDevice] = useState<Device | null>(null);
  const [client] = useState(createQueryClient);

  useEffect(() => {
    const loan = borrowDevice();
    void loan.device.then(setDevice);
    return loan.release;
  }, []);
  useEffect(() => (device ? runInForeground(device) : undefined), [device]);
  useEffect(() => (device ? keepQueriesFresh(client, device) : undefined), [client, device]);

  return (
    device && (
      <DeviceContext value={device}>
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      </DeviceContext>
    )
  );
}

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice needs a DeviceProvider above it');
  return device;
}
