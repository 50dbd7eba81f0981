export function PinGate() {
  return null;
}
