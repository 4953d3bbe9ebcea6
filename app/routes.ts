import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Timeline: { entryId?: string; at?: string; coupleId?: never } | undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  ServerAddress: undefined;
  SignIn: undefined;
  StorageBlocked: undefined;
  ProfileSetup: undefined;
  Pairing: undefined;
  SpaceEnded: undefined;
  UnpairedSettings: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PastSpace: { coupleId: string };
  StatusEditor: undefined;
  MessageComposer: undefined;
  MemoryEditor: { memoryId?: string } | undefined;
  Profile: undefined;
  Password: undefined;
  Packs: undefined;
  Premium: undefined;
  Lock: undefined;
  Devices: undefined;
  Unpair: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation() everywhere
    interface RootParamList extends StackParams {}
  }
}
