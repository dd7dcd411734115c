import {Screen, TabHeader} from '../components';
import {commonStrings} from '../strings/common';

export function CoursesScreen() {
  return <Screen header={<TabHeader title={commonStrings.tabs.Courses} />} />;
}
