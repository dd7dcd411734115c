import {Screen, TabHeader} from '../components';
import {commonStrings} from '../strings/common';

export function ActivitiesScreen() {
  return <Screen header={<TabHeader title={commonStrings.tabs.Activities} />} />;
}
