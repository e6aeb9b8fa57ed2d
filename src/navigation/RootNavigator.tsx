import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { LockScreen } from '../components/access';
import { ErrorBoundary, FeatureSlot } from '../components/common';
import { useFeatures } from '../hooks/useFeatures';
import { useSession } from '../services/session';
import type { ScreenMap } from '../types/feature';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_GROUPS = {
  banking: 'screens',
  onboarding: 'onboardingScreens',
  signedOut: 'signedOutScreens',
} as const;

/** Registers `screens`, of which the first opens, and then every feature's public screens. */
function ScreenStack({ screens, stateKey }: { screens: ScreenMap; stateKey: string }) {
  const allScreens: ScreenMap = Object.assign(
    {},
    screens,
    ...useFeatures().map((feature) => feature.publicScreens)
  );
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      {/* A new key removes the screens that two states share, so that each state starts afresh. */}
      <Stack.Group navigationKey={stateKey}>
        {Object.entries(allScreens).map(([name, Screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootStackParamList}
            component={Screen as ComponentType}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}

/** The session's state selects the registered screens. */
export function RootNavigator() {
  const features = useFeatures();
  const scope = useSession((state) => state.session?.scope ?? 'signedOut');
  const screens: ScreenMap = Object.assign(
    scope === 'banking' ? { Tabs: TabNavigator } : {},
    ...features.map((feature) => feature[SCREEN_GROUPS[scope]])
  );
  return (
    <>
      <ScreenStack screens={screens} stateKey={scope} />
      <FeatureSlot name="AppEffect" />
      {scope === 'banking' && <FeatureSlot name="SessionEffect" />}
    </>
  );
}

export function LockNavigator() {
  return <ScreenStack screens={{ Lock: LockScreen }} stateKey="locked" />;
}
