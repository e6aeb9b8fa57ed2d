export function PhotoCamera() {
  return null;
}
