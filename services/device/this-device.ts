import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const CAN_CHOOSE_SERVER: boolean = true;

/** False in a browser's tab. */
export const INSTALLED: boolean = true;

/** Where the web app runs on an iPhone or iPad. Null for any other device, and for the phone app. */
export const IOS_WEB_APP: 'tab' | 'home-screen' | null = null;

export function builtInServerUrl(): string | null {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  return typeof serverUrl === 'string' ? serverUrl : null;
}

/** What Settings calls this device in its list. */
export function deviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model || 'Android';
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
