export const SHORTFALL_LEAD_DAY_OPTIONS = [180, 90, 30, 7];

export const DEFAULT_REMINDER_SETTINGS = {
  shortfallEnabled: true,
  shortfallLeadDays: [180, 90, 30],
  cycleEndEnabled: true,
  registrationRenewalEnabled: true,
  courseStartEnabled: true,
};
