import type { Location } from '../../src/services/device/location';
import { useFakeDevice } from './fakeDevice';

export const location: Location = {
  async getCurrentPosition() {
    const { position } = useFakeDevice.getState();
    if (!position) {
      throw new Error('The fake device has no position');
    }
    return position;
  },
};
