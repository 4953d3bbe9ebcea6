import {
  createNavigationContainerRef,
  findFocusedRoute,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { Platform } from 'react-native';

import { SCREENS_PATH } from '@/contract/pages';

import type { StackParams, TabParams } from './routes';

type Name = keyof StackParams | keyof TabParams;
type State = PartialState<NavigationState>;

/** `tab` lies beneath the screen, or is the screen. `id` names the one parameter that its address carries. */
type Place = { name: Name; tab: keyof TabParams; id?: string };

/** By their segment of the address. Every other screen is at `/`. */
const PLACES: Record<string, Place> = {
  status: { name: 'StatusEditor', tab: 'Home' },
  message: { name: 'MessageComposer', tab: 'Home' },
  timeline: { name: 'Timeline', tab: 'Timeline' },
  memory: { name: 'MemoryEditor', tab: 'Timeline', id: 'memoryId' },
  stats: { name: 'Stats', tab: 'Stats' },
  settings: { name: 'Settings', tab: 'Settings' },
  past: { name: 'PastSpace', tab: 'Settings', id: 'coupleId' },
  profile: { name: 'Profile', tab: 'Settings' },
  password: { name: 'Password', tab: 'Settings' },
  packs: { name: 'Packs', tab: 'Settings' },
  premium: { name: 'Premium', tab: 'Settings' },
  devices: { name: 'Devices', tab: 'Settings' },
  lock: { name: 'Lock', tab: 'Settings' },
  unpair: { name: 'Unpair', tab: 'Settings' },
  'delete-account': { name: 'DeleteAccount', tab: 'Settings' },
};

const ADDRESS = new RegExp(`^${SCREENS_PATH}/([a-z-]+)(?:/([\\w-]+))?`);

export const navigationRef = createNavigationContainerRef<StackParams>();

function pathOf(state: NavigationState | State): string {
  const route = findFocusedRoute(state);
  const name = route?.name === 'UnpairedSettings' ? 'Settings' : route?.name;
  const [segment, place] = Object.entries(PLACES).find(([, each]) => each.name === name) ?? [];
  if (!place) return '/';
  const id = place.id && (route?.params as Record<string, string> | undefined)?.[place.id];
  return [SCREENS_PATH, segment, id].filter(Boolean).join('/');
}

/** The screen with the way back beneath it, both for someone paired and for someone not. The stack drops what it lacks. */
function stateOf(path: string): State | undefined {
  const [, segment, id] = ADDRESS.exec(path) ?? [];
  const named = Object.entries(PLACES).find(([each]) => each === segment)?.[1];
  const place = named?.name === 'PastSpace' && !id ? undefined : named;
  const tab = place?.tab ?? 'Home';
  const routes: State['routes'] = [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, { name: 'Pairing' }];
  if (tab === 'Settings') routes.push({ name: 'UnpairedSettings' });
  if (place && place.name !== tab) routes.push({ name: place.name, params: place.id ? { [place.id]: id } : undefined });

  const present = navigationRef.isReady() ? navigationRef.getRootState()?.routeNames : undefined;
  const open = routes.filter(({ name }) => present?.includes(name) ?? true);
  return open.length > 0 ? { routes: open } : undefined;
}

/** Gives each screen an address in a browser, so that Back and reload keep the user's place. */
export const linking: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: pathOf,
  getStateFromPath: stateOf,
};
