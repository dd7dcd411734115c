import {EvidenceViewerScreen} from './EvidenceViewerScreen';

export const evidenceScreens = [{name: 'EvidenceViewer', component: EvidenceViewerScreen}];
