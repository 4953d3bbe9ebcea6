import type { Me } from '@/contract/records';

import { Http, type HttpSession } from './api/http';
import { photoForm } from './photos/photos-file';
import { Clock } from './sync/clock';
import { Sync, type SyncHost } from './sync/sync';
import { LocalPushService } from './alerts/push-service';
import { DeviceStorage } from './storage/device-storage';
import { openDatabase } from './storage/open-database';
import type { AppCopies } from './device/app-copies';
import { joinCopies } from './device/join-copies';

export type Services = {
  clock: Clock;
  http: Http;
  sync: Sync;
  push: LocalPushService;
  storage: DeviceStorage;
  copies: AppCopies;
};

/** What the services need from whoever holds the app's state. */
export type Host = HttpSession & Omit<SyncHost, 'onStored'> & { me(): Me | null };

/** Nothing is opened or sent until it is first used. */
export function createServices(host: Host): Services {
  const clock = new Clock();
  const http = new Http(host);
  const storage = new DeviceStorage(openDatabase());
  const copies = joinCopies();
  const push = new LocalPushService({ http, storage, copies, me: host.me });
  const sync = new Sync({
    http,
    clock,
    storage,
    photoForm,
    access: host.access,
    audience: push,
    host: { ...host, onStored: () => copies.tell({ about: 'space' }) },
  });
  return { clock, http, sync, push, storage, copies };
}
