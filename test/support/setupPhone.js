import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';

configure({ asyncUtilTimeout: 3000 });

// The preset's window is 750 points wide with 200% text.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// jest-expo mocks the native loader with a callback, and React Native expects a promise.
Image.getSize = (_uri, onSize) => onSize(320, 240);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));

// @react-navigation/stack reads a deprecated API on import, which would warn in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ default: () => {} }));

// Icon sets load their font asynchronously, and then update outside of act().
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
