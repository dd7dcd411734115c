export function ConfirmEmailCard() {
  return null;
}
