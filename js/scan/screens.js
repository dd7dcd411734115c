export const scanScreens = [];
