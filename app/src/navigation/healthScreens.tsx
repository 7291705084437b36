export const healthScreens = null;
