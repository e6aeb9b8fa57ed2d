import type { View } from 'react-native';

export interface Sharing {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  /** Shares a PNG picture of `view`. */
  shareView(view: View, fileName: string): Promise<void>;
  /** Saves a PNG picture of `view` where the customer chooses. Resolves to false on cancel. */
  saveView(view: View, fileName: string): Promise<boolean>;
  /** `fileName` includes its extension. */
  sharePdf(base64Content: string, fileName: string): Promise<void>;
}
