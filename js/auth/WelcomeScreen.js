import {Screen, TabHeader} from '../components';
import {commonStrings} from '../strings/common';

export function WelcomeScreen() {
  return <Screen header={<TabHeader title={commonStrings.appName} />} />;
}
