import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const CAN_CHOOSE_SERVER: boolean = true;

export function builtInServerUrl(): string | null {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  return typeof serverUrl === 'string' ? serverUrl : null;
}

/** What Settings calls this device in its list. */
export function deviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model || 'Android';
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
