import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigation for code that is not inside a screen. */
export const navigationRef = createNavigationContainerRef();
