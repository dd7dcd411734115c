export function EndedBookingCard() {
  return null;
}
