export const evidenceExportScreens = [];
