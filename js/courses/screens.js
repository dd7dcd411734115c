export const courseScreens = [];
