export function ConsumptionScreen() {
  return null;
}
