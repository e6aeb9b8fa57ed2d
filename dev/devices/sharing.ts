import type { Sharing } from '../../src/services/device/sharing';
import { recordDeviceEvent } from './fakeDevice';

export const sharing: Sharing = {
  copyText: (text) => recordDeviceEvent(`Copied ${text}`),
  shareText: async (text) => recordDeviceEvent(`Shared ${text}`),
  shareView: async (_, fileName) => recordDeviceEvent(`Shared ${fileName}.png`),
  async saveView(_, fileName) {
    recordDeviceEvent(`Saved ${fileName}.png`);
    return true;
  },
  sharePdf: async (_, fileName) => recordDeviceEvent(`Shared ${fileName}`),
};
