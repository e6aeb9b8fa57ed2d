import { create } from 'zustand';
import type { DeviceLock } from '../../src/services/device/deviceLock';

/** How the fake phone answers its lock prompt; `absent` is a phone without a lock. */
export type FakeLockMode = 'accepts' | 'refuses' | 'absent';

export const useFakeDeviceLock = create<{ mode: FakeLockMode }>(() => ({ mode: 'accepts' }));

export const deviceLock: DeviceLock = {
  isAvailable: async () => useFakeDeviceLock.getState().mode !== 'absent',
  authenticate: async () => useFakeDeviceLock.getState().mode === 'accepts',
};
