import {SummaryPreviewScreen} from './SummaryPreviewScreen';

export const reportScreens = [{name: 'SummaryPreview', component: SummaryPreviewScreen}];
