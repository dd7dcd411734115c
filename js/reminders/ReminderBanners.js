export function ReminderBanners() {
  return null;
}
