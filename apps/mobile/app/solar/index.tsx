export function SolarScreen() {
  return null;
}
