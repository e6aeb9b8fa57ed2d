import type { DeviceAdapters } from '../../../services/device';
import type { Location } from '../../../services/device/location';
import { changePrayerSetting, useWorshipStore } from '../worshipStore';

/** About 5 km, which moves a prayer time by 12 seconds. */
const MIN_MOVE_DEGREES = 0.05;

/** Two decimals (about 1 km) are enough for prayer times, so nothing finer is stored or sent. */
export async function readCoarsePosition(
  location: Location
): Promise<{ lat: number; lng: number }> {
  const { latitude, longitude } = await location.getCurrentPosition();
  return { lat: Number(latitude.toFixed(2)), lng: Number(longitude.toFixed(2)) };
}

/** Updates the stored position of a customer who has travelled. It never asks for the permission. */
export async function refreshPosition({ location, permissions }: DeviceAdapters): Promise<void> {
  if ((await permissions.checkPermission('location')) !== 'granted') {
    return;
  }
  // Without a new position the last one stays in use.
  const position = await readCoarsePosition(location).catch(() => null);
  const { lat, lng } = useWorshipStore.getState().prayerSetting;
  if (
    position &&
    lat !== null &&
    lng !== null &&
    Math.hypot(position.lat - lat, position.lng - lng) >= MIN_MOVE_DEGREES
  ) {
    changePrayerSetting(position);
  }
}
