import regencies from '../../../../assets/data/regencies.json';
import type { Position } from '../../../services/device/location';
import type { PrayerSetting } from '../worshipStore';
import { isInIndonesia } from './regions';

type Regency = (typeof regencies)[number];

/** Outside Indonesia `regencyCode` and `timeZone` are null, and the device's zone applies. */
export interface PrayerLocation extends Position {
  regencyCode: string | null;
  timeZone: string | null;
}

const CENTRAL_JAKARTA_CODE = '31.71';

export function findRegency(code: string | null): Regency | undefined {
  return regencies.find((regency) => regency.code === code);
}

/** Near the equator, degrees of latitude and longitude are about equally long. */
function findNearestRegency({ latitude, longitude }: Position): Regency {
  const measureDistance = (regency: Regency) =>
    Math.hypot(regency.latitude - latitude, regency.longitude - longitude);
  return regencies.reduce((nearest, regency) =>
    measureDistance(regency) < measureDistance(nearest) ? regency : nearest
  );
}

type LocationSetting = Pick<PrayerSetting, 'city' | 'lat' | 'lng'>;

export function hasChosenLocation({ city, lat }: LocationSetting): boolean {
  return city !== null || lat !== null;
}

/** Returns the device's last position, else the chosen city, else Central Jakarta. */
export function resolveLocation({ city, lat, lng }: LocationSetting): PrayerLocation {
  if (lat === null || lng === null) {
    const { code, latitude, longitude, timeZone } =
      findRegency(city) ?? findRegency(CENTRAL_JAKARTA_CODE)!;
    return { regencyCode: code, latitude, longitude, timeZone };
  }
  const position = { latitude: lat, longitude: lng };
  const regency = isInIndonesia(position) ? findNearestRegency(position) : undefined;
  return { ...position, regencyCode: regency?.code ?? null, timeZone: regency?.timeZone ?? null };
}

function toSearchText(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function getSortKey({ name }: Regency): string {
  return name.replace(/^(Kabupaten|Kota) /, '');
}

/** Every word of `query` must occur in the name or province. Matches by name come first. */
export function searchRegencies(query: string): Regency[] {
  const words = query
    .replace(/jogja|jogya/i, 'yogya')
    .split(/[\s,.]+/)
    .map(toSearchText);
  const hasEveryWord = (text: string) => words.every((word) => toSearchText(text).includes(word));
  const matches = regencies
    .filter(({ name, province }) => hasEveryWord(name + province))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  return [
    ...matches.filter(({ name }) => hasEveryWord(name)),
    ...matches.filter(({ name }) => !hasEveryWord(name)),
  ];
}
