export const reportScreens = null;
