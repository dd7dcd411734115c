export const evidenceScreens = [];
