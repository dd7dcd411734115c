import {Fragment} from 'react';
import {activityScreens} from '../activities/screens';
import {courseScreens} from '../courses/screens';
import {cvScreens} from '../cv/screens';
import {evidenceScreens} from '../evidence/screens';
import {evidenceExportScreens} from '../evidenceExport/screens';
import {OnboardingNavigator} from '../onboarding/OnboardingNavigator';
import {hasProfile} from '../onboarding/profileForm';
import {ReminderScheduler} from '../reminders/ReminderScheduler';
import {reportScreens} from '../reports/screens';
import {scanScreens} from '../scan/screens';
import {settingsScreens} from '../settings/screens';
import {useUser} from '../sync';
import {ScreenStack} from './ScreenStack';
import {TabNavigator} from './TabNavigator';

const SCREENS = [
  {name: 'Tabs', component: TabNavigator},
  ...activityScreens,
  ...evidenceScreens,
  ...scanScreens,
  ...courseScreens,
  ...reportScreens,
  ...evidenceExportScreens,
  ...cvScreens,
  ...settingsScreens,
];

export function SignedInNavigator() {
  const user = useUser();
  // A sign-in link can switch accounts; the keys discard every screen and form of the previous user.
  if (!hasProfile(user)) {
    return <OnboardingNavigator key={user.id} />;
  }
  return (
    <Fragment key={user.id}>
      <ScreenStack screens={SCREENS} />
      <ReminderScheduler />
    </Fragment>
  );
}
