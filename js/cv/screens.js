export const cvScreens = [];
