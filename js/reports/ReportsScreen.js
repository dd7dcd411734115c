import {Screen, TabHeader} from '../components';
import {commonStrings} from '../strings/common';

export function ReportsScreen() {
  return <Screen header={<TabHeader title={commonStrings.tabs.Reports} />} />;
}
