import type { View } from 'react-native';

export interface Sharing {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  /** Shares a PNG picture of `view`. */
  shareView(view: View, fileName: string): Promise<void>;
}
