import Geolocation from '@react-native-community/geolocation';
import type { Location } from '../location';

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 600_000 };

export const location: Location = {
  getCurrentPosition() {
    // The app requests the permission itself, and only for coarse, foreground use.
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    return new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
        (error) => reject(new Error(`Geolocation error ${error.code}: ${error.message}`)),
        POSITION_OPTIONS
      )
    );
  },
};
