export type DeviceLock = object;
