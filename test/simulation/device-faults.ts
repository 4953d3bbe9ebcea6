import { setTimeout as sleep } from 'node:timers/promises';

import type { Device } from './device';
import { DAY_MS } from '../../contract/days';
import { SOCKET_PATH } from '../../contract/frames';

/** Each starts at once, lasts `ms` where that means anything, and resolves when it is over. */
export const DEVICE_FAULTS: Record<string, (device: Device, ms: number) => unknown> = {
  'dropped link': ({ proxy }) => proxy.cut(),
  'half-open link': ({ proxy }) => proxy.silence(),
  'lost replies': ({ proxy }) => proxy.silence(['down']),
  'lost requests': ({ proxy }) => proxy.silence(['up']),
  'app restart': (device) => device.restart(),
  'phone clock set': (device) => (device.clockErrorMs = device.clockErrorMs === 0 ? 365 * DAY_MS : 0),
  async 'slow link'({ proxy }, ms) {
    proxy.delayMs = ms / 5;
    await sleep(ms);
    proxy.delayMs = 0;
  },
  async 'calls lose their replies'({ proxy }, ms) {
    proxy.holds = ({ url }) => (url === SOCKET_PATH ? undefined : Promise.reject(new Error('Lost')));
    await sleep(ms);
    proxy.holds = () => undefined;
  },
  async 'slow replies to calls'({ proxy }, ms) {
    proxy.holds = () => sleep(ms / 3);
    await sleep(ms);
    proxy.holds = () => undefined;
  },
  async 'no upgrade'({ proxy }, ms) {
    proxy.upgrades = false;
    proxy.cut();
    await sleep(ms);
    proxy.upgrades = true;
  },
  async 'no network'(device, ms) {
    device.proxy.setReachable(false);
    await sleep(ms);
    device.proxy.setReachable(true);
    device.wake();
  },
  async 'app in the background'(device, ms) {
    device.setWatching(false);
    await sleep(ms);
    device.setWatching(true);
  },
};
