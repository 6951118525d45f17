import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { AlertTerms } from '@/core/alerts/form';
import type { CustomAlert } from '@/core/alerts/schema';
import { toIso } from '@/core/time/durations';
import { now } from '@/device/clock';
import type { Records } from '@/device/records';

import { useDevice } from './device';

/** Oldest first. */
export function useCustomAlerts(): CustomAlert[] {
  return useStore(useDevice().records.alerts);
}

export interface AlertActions {
  add(terms: AlertTerms): void;
  edit(id: string, terms: AlertTerms): void;
  setEnabled(id: string, enabled: boolean): void;
  remove(id: string): void;
}

function alertActions({ alerts }: Records): AlertActions {
  const change = (id: string, changes: Partial<CustomAlert>): void =>
    void alerts.set(
      alerts.getState().map((alert) => (alert.id === id ? { ...alert, ...changes } : alert)),
    );
  return {
    add: (terms) =>
      void alerts.set([
        ...alerts.getState(),
        { ...terms, id: randomUUID(), enabled: true, createdAt: toIso(now()) },
      ]),
    edit: change,
    setEnabled: (id, enabled) =>
      change(id, enabled ? { enabled, enabledAt: toIso(now()) } : { enabled }),
    remove: (id) => void alerts.set(alerts.getState().filter((alert) => alert.id !== id)),
  };
}

export function useAlertActions(): AlertActions {
  const { records } = useDevice();
  return useMemo(() => alertActions(records), [records]);
}
