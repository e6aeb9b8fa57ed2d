export interface Position {
  latitude: number;
  longitude: number;
}

export interface Location {
  /** Needs the location permission. Rejects when the device has no position in time. */
  getCurrentPosition(): Promise<Position>;
}
