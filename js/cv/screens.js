import {MODAL_OPTIONS} from '../navigation/ScreenStack';
import {CvActivitiesScreen} from './CvActivitiesScreen';
import {CvEditorScreen} from './CvEditorScreen';
import {CvPreviewScreen} from './CvPreviewScreen';
import {QualificationScreen} from './QualificationScreen';

export const cvScreens = [
  {name: 'CvEditor', component: CvEditorScreen},
  {name: 'CvQualification', component: QualificationScreen, options: MODAL_OPTIONS},
  {name: 'CvActivities', component: CvActivitiesScreen},
  {name: 'CvPreview', component: CvPreviewScreen},
];
