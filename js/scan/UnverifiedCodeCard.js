export function UnverifiedCodeCard() {
  return null;
}
