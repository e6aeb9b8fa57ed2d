import type { ColorSchemeName } from 'react-native';

export interface SystemAppearance {
  /** Themes what the system draws in the app, such as the keyboard. `unspecified` follows the device. */
  setColorScheme(colorScheme: ColorSchemeName): void;
}
