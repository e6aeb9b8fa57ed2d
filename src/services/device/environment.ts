export interface Environment {
  apiUrl: string;
  deviceName: string;
  /** The device's locale, such as `id-ID`. */
  locale: string;
}
