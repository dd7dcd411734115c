import {activityScreens} from '../activities/screens';
import {courseScreens} from '../courses/screens';
import {cvScreens} from '../cv/screens';
import {evidenceScreens} from '../evidence/screens';
import {evidenceExportScreens} from '../evidenceExport/screens';
import {OnboardingNavigator} from '../onboarding/OnboardingNavigator';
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
  const {fullName, profession, division, registrationNo, registrationExpiry} = useUser();
  const hasProfile = [fullName, profession, division, registrationNo, registrationExpiry].every(Boolean);
  if (!hasProfile) {
    return <OnboardingNavigator />;
  }
  return (
    <>
      <ScreenStack screens={SCREENS} />
      <ReminderScheduler />
    </>
  );
}
