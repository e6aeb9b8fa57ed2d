import type { Position } from '../../../services/device/location';

/** Vertices as [longitude, latitude]. */
type Outline = readonly (readonly [number, number])[];

// Coarse outlines: they choose a time zone and a calculation method, and are no border map.
// prettier-ignore
const INDONESIA: Outline = [
  [94, 7], [97.5, 6.5], [100, 3.9], [101, 2.75], [102, 1.95], [103.2, 1.3], [103.65, 1.17],
  [103.85, 1.2], [104.1, 1.27], [104.6, 1.3], [105, 3.5], [107.5, 5.2], [109.3, 4],
  [109.63, 2.08], [109.66, 1.62], [110.2, 1.15], [110.55, 0.87], [111.2, 1.07], [111.8, 1],
  [112.2, 1.45], [112.9, 1.57], [113.6, 1.25], [114.55, 1.45], [114.85, 2.25], [115.2, 2.6],
  [115.5, 3.1], [115.6, 3.9], [115.9, 4.35], [117.2, 4.35], [117.6, 4.17], [118, 4.17],
  [119.5, 3.8], [125, 4.9], [126.4, 5.7], [127.5, 5.7], [130, 3], [135, 1.5], [141, -1],
  [141, -9.3], [137, -9.3], [131, -8.9], [127.6, -8.5], [127.3, -8.2], [125.9, -8.15],
  [125.7, -8.08], [125.4, -8.1], [125.05, -8.6], [124.95, -8.96], [125.17, -9.05],
  [125.15, -9.17], [124.98, -9.2], [125.09, -9.46], [125, -10], [123, -11.3], [120, -11],
  [114, -9.3], [105.5, -8], [101, -5.5], [94, 3],
];

// prettier-ignore
const SAUDI_ARABIA: Outline = [
  [34.5, 28], [35, 29.4], [36.5, 29.5], [38, 30.5], [37, 31.5], [39.2, 32.1], [42, 31.1],
  [44.7, 29.2], [46.5, 29.1], [48.5, 28.5], [50.3, 26.6], [50.3, 25.8], [50.8, 24.7],
  [51.6, 24.2], [52.6, 22.9], [55.2, 22.7], [55.6, 22], [55, 20], [52, 19], [47, 17],
  [43.3, 17.4], [42.7, 16.3], [41.3, 16.5], [38.3, 21], [36.5, 24.5],
];

/** Ray casting: a point is inside when a ray to its east crosses an odd number of edges. */
function isInsideOutline({ latitude, longitude }: Position, outline: Outline): boolean {
  const crossedEdges = outline.filter(([startX, startY], index) => {
    const [endX, endY] = outline[(index + 1) % outline.length]!;
    const spansLatitude = startY > latitude !== endY > latitude;
    return (
      spansLatitude &&
      longitude < startX + ((endX - startX) * (latitude - startY)) / (endY - startY)
    );
  });
  return crossedEdges.length % 2 === 1;
}

export function isInIndonesia(position: Position): boolean {
  return isInsideOutline(position, INDONESIA);
}

export function isInSaudiArabia(position: Position): boolean {
  return isInsideOutline(position, SAUDI_ARABIA);
}
