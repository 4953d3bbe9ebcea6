// One list, and so one file on the web: Metro would load whatever two such files share before the first screen.
export { DeleteAccountScreen } from './settings/delete-account-screen';
export { DevicesScreen } from './settings/devices-screen';
export { PacksScreen } from './settings/packs-screen';
export { PasswordScreen } from './settings/password-screen';
export { PremiumScreen } from './settings/premium-screen';
export { ProfileScreen } from './settings/profile-screen';
export { SettingsScreen } from './settings/settings-screen';
export { MemoryEditorScreen } from './space/memory-editor-screen';
export { MessageComposerScreen } from './space/message-composer-screen';
export { StatsScreen } from './space/stats-screen';
export { StatusEditorScreen } from './space/status-editor-screen';
export { TimelineScreen } from './space/timeline-screen';
export { PairingScreen } from './way-in/pairing-screen';
export { ProfileSetupScreen } from './way-in/profile-setup-screen';
export { ServerAddressScreen } from './way-in/server-address-screen';
export { SignInScreen } from './way-in/sign-in-screen';
