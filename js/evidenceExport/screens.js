import {EvidenceExportScreen} from './EvidenceExportScreen';

export const evidenceExportScreens = [{name: 'EvidenceExport', component: EvidenceExportScreen}];
