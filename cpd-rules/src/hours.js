/** Rounds to two decimals, which removes a floating-point tail and changes no value that the rules can produce. */
export function roundHours(hours) {
  return Math.round(hours * 100) / 100;
}

export function sumHours(activities) {
  return roundHours(activities.reduce((total, activity) => total + activity.hours, 0));
}

/**
 * Parses typed hours: `1.5`, `1,5`, `1:30` and `1.5 h` all return 1.5. Returns null for any other text.
 * The result is not rounded; `validateActivity` checks the step. `1,000` is ambiguous, so it returns null.
 */
export function parseHours(text) {
  const number = text.trim().replace(/\s*(h|hrs?|hours?)$/i, '');
  const clockMatch = /^(\d*):([0-5]\d)$/.exec(number);
  if (clockMatch) {
    return Number(clockMatch[1]) + Number(clockMatch[2]) / 60;
  }
  return /^(\d+[.,]?|\d*\.\d+|\d*,\d{1,2})$/.test(number) ? Number(number.replace(',', '.')) : null;
}
