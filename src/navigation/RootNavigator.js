import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../hooks/useTheme';
import LoadingScreen from '../screens/auth/LoadingScreen';
import DeletionProgressScreen from '../screens/auth/DeletionProgressScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import DeleteAccountScreen from '../screens/main/settings/DeleteAccountScreen';
import CreateFamilyScreen from '../screens/onboarding/CreateFamilyScreen';
import FamilySetupScreen from '../screens/onboarding/FamilySetupScreen';
import JoinFamilyScreen from '../screens/onboarding/JoinFamilyScreen';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { useSessionStore } from '../stores/sessionStore';
import { navigationRef } from './navigationRef';
import { SCREENS, SHEETS } from './routes';
import { SHEET_OPTIONS } from './sheetOptions';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

/** The routes of each session status. Any other status shows the loading screen. */
const ROUTES_BY_STATUS = {
  signedOut: { screens: { SignIn: SignInScreen } },
  noFamily: {
    screens: {
      FamilySetup: FamilySetupScreen,
      CreateFamily: CreateFamilyScreen,
      JoinFamily: JoinFamilyScreen,
      DeleteAccount: DeleteAccountScreen,
    },
  },
  deletingAccount: { screens: { DeletionProgress: DeletionProgressScreen } },
  deletingFamily: { screens: { DeletionProgress: DeletionProgressScreen } },
  inFamily: { screens: { Tabs: TabNavigator, ...SCREENS }, sheets: SHEETS },
};

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { primary, background, text, border } = colors;
    return {
      ...base,
      colors: { ...base.colors, primary, background, text, border, card: background },
    };
  }, [scheme, colors]);
}

export default function RootNavigator() {
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const status = useSessionStore((state) => state.status);
  const isFamilyReady = useFamilyDataStore((state) => state.isReady);
  const routes = ROUTES_BY_STATUS[status];

  if (!routes || (status === 'inFamily' && !isFamilyReady)) {
    return <LoadingScreen />;
  }

  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };

  // The key gives each status its own navigation state.
  return (
    <NavigationContainer
      key={status}
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {Object.entries(routes.screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
        {Object.entries(routes.sheets ?? {}).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} options={SHEET_OPTIONS} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
