import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockableScreen } from '@/components/lock/lockable-screen';
import { ScreenOverlays } from '@/components/screen-overlays';
import { useInvitedCode } from '@/hooks/account/use-invited-code';
import { usePhaseToasts } from '@/hooks/account/use-phase-toasts';
import { useHiddenInSwitcher } from '@/hooks/privacy/use-hidden-in-switcher';
import { TOUCH_WATCHER } from '@/services/device/double-tap';
import { hideSplash } from '@/services/splash/splash';
import { useAppSelector } from '@/store/hooks';
import { selectCouple } from '@/store/account/session';
import { selectSignedOutBy } from '@/store/account/sign-in';
import { selectShownPhase } from '@/store/privacy/notes';
import { selectUntoldEnding } from '@/store/privacy/untold';

import { later } from './later';
import type { StackParams } from './routes';
import { StorageBlockedScreen } from './way-in/storage-blocked-screen';
import { Tabs } from './tabs';
import { WelcomeScreen } from './way-in/welcome-screen';

const DeleteAccountScreen = later('DeleteAccountScreen');
const DevicesScreen = later('DevicesScreen');
const LockScreen = later('LockScreen');
const MemoryEditorScreen = later('MemoryEditorScreen');
const MessageComposerScreen = later('MessageComposerScreen');
const PacksScreen = later('PacksScreen');
const PairingScreen = later('PairingScreen');
const PasswordScreen = later('PasswordScreen');
const PremiumScreen = later('PremiumScreen');
const ProfileScreen = later('ProfileScreen');
const ProfileSetupScreen = later('ProfileSetupScreen');
const ServerAddressScreen = later('ServerAddressScreen');
const SettingsScreen = later('SettingsScreen');
const SignInScreen = later('SignInScreen');
const SpaceEndedScreen = later('SpaceEndedScreen');
const StatusEditorScreen = later('StatusEditorScreen');
const TimelineScreen = later('TimelineScreen');
const UnpairScreen = later('UnpairScreen');

const Stack = createNativeStackNavigator<StackParams>();

/** The session's phase decides which screens exist, so signing in, pairing and unpairing need no navigation. */
function Screens(): ReactElement | null {
  const phase = useAppSelector(selectShownPhase);
  const pastWelcome = useAppSelector((state) => !!(selectSignedOutBy(state) ?? state.notes.awaitedCode));
  const justEnded = useAppSelector((state) => !!selectUntoldEnding(state));
  const spaceKey = useAppSelector((state) => selectCouple(state)?.id ?? 'unpaired');
  usePhaseToasts(phase);
  const invitedCode = useInvitedCode(phase);
  useHiddenInSwitcher();

  useLayoutEffect(() => {
    if (phase !== 'starting') hideSplash();
  }, [phase]);

  if (phase === 'starting') return null;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <LockableScreen>
          <ScreenOverlays>{children}</ScreenOverlays>
        </LockableScreen>
      )}
    >
      {/* Without a cover, since it shows while nobody knows whether there is a PIN. */}
      {phase === 'blocked' && (
        <Stack.Screen name="StorageBlocked" component={StorageBlockedScreen} layout={({ children }) => children} />
      )}
      {phase === 'signedOut' && (
        <>
          {!pastWelcome && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
        </>
      )}
      {phase === 'needsProfile' && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
      {phase === 'unpaired' && justEnded && <Stack.Screen name="SpaceEnded" component={SpaceEndedScreen} />}
      {phase === 'unpaired' && !justEnded && (
        <>
          <Stack.Screen name="Pairing">
            {() => <PairingScreen key={invitedCode} invitedCode={invitedCode} />}
          </Stack.Screen>
          <Stack.Screen name="UnpairedSettings" component={SettingsScreen} />
        </>
      )}
      {phase === 'paired' && (
        <>
          <Stack.Screen name="Tabs" navigationKey={spaceKey} component={Tabs} />
          <Stack.Screen name="Unpair" navigationKey={spaceKey} component={UnpairScreen} />
          <Stack.Group navigationKey={spaceKey} screenOptions={{ presentation: 'fullScreenModal' }}>
            <Stack.Screen name="StatusEditor" component={StatusEditorScreen} />
            <Stack.Screen name="MessageComposer" component={MessageComposerScreen} />
            <Stack.Screen name="MemoryEditor" component={MemoryEditorScreen} />
          </Stack.Group>
        </>
      )}
      {(phase === 'unpaired' || phase === 'paired') && (
        <Stack.Group navigationKey={spaceKey}>
          <Stack.Screen name="PastSpace" component={TimelineScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="Password" component={PasswordScreen} />
          <Stack.Screen name="Packs" component={PacksScreen} />
          {/* A modal, so that it can open over an editor. */}
          <Stack.Screen name="Premium" component={PremiumScreen} options={{ presentation: 'fullScreenModal' }} />
          <Stack.Screen name="Lock" component={LockScreen} />
          <Stack.Screen name="Devices" component={DevicesScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

export function RootStack(): ReactElement {
  return (
    <View {...TOUCH_WATCHER} style={styles.app}>
      <Screens />
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
