const DESTINATIONS = {
  shortfall: () => ['Tabs', {screen: 'Dashboard'}, {pop: true}],
  cycle_end: ({cycleStartDate}) => ['SummaryPreview', {cycleStartDate}],
  registration_renewal: () => ['EditProfile'],
  course_start: ({courseId}) => ['CourseDetail', {courseId}],
};

/** Opens the screen for a reminder of `kind`. A notification without a known `kind` only opens the app. */
export function openReminder(navigation, {kind, ...params}) {
  if (kind in DESTINATIONS) {
    navigation.navigate(...DESTINATIONS[kind](params));
  }
}
