import { t } from 'i18next';
import { Platform } from 'react-native';

import { DEFAULT_PACK_ID, PACKS, type Pack } from '@/contract/packs';
import type { Me } from '@/contract/records';

import { type PartnerArrival, arrivalOf, headlineOf } from './arrival';
import { ALERT_REACH, listener } from './background';
import { reportError } from '../crash-reports';
import { playPack } from './feedback';
import type { Http } from '../api/http';
import type { Audience, News } from '../sync/inbox';
import type { NotificationPermission } from './system-notification';
import { readPermission, requestPermission } from './notifier';
import { showNotification } from './show-notification';
import { deviceSetting } from '../storage/kept';
import { isInFront } from '../device/presence';
import type { DeviceStorage } from '../storage/device-storage';
import type { AppCopies } from '../device/app-copies';

export interface PushService {
  /** Asks for permission if nobody has yet, and tells the server how to reach this device. */
  register(): Promise<NotificationPermission>;
  /** Hears of what arrives while the app is open. Returns the way to stop. */
  onReceive(handler: (arrival: PartnerArrival) => void): () => void;
  /** Turns alerts outside the open app on or off. */
  setEnabled(enabled: boolean): void;
}

type Ports = { http: Http; storage: DeviceStorage; copies: AppCopies; me(): Me | null };

/** No vendor is involved, so the token only says that alerts come over the socket. */
const PUSH_TOKEN = `local:${Platform.OS}`;
const ASKED = deviceSetting<boolean>('askedForNotifications');

/** Raises alerts on the device itself, from what the socket brings. */
export class LocalPushService implements PushService, Audience {
  private readonly handlers = new Set<(arrival: PartnerArrival) => void>();
  private enabled = false;
  private discreet = true;

  constructor(private readonly ports: Ports) {}

  async permission(): Promise<NotificationPermission> {
    return readPermission((await this.ports.storage.read(ASKED)) ?? false);
  }

  async register(): Promise<NotificationPermission> {
    if ((await this.permission()) === 'undetermined') {
      await requestPermission(this.pack());
      await this.ports.storage.write(ASKED, true);
    }
    const permission = await this.permission();
    if (permission === 'granted') this.storeToken();
    return permission;
  }

  /** A failure is made up for at the next connection. */
  storeToken(): void {
    if (this.ports.me()?.user.pushToken !== null) return;
    this.ports.http.call('PUT /me', { body: { pushToken: PUSH_TOKEN } }).catch(() => undefined);
  }

  onReceive(handler: (arrival: PartnerArrival) => void): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  setEnabled(enabled: boolean): void {
    this.enabled = enabled;
    listener?.keepRunning(enabled).catch(reportError);
  }

  /** Discreet notifications tell neither who sent something nor what, and can't be answered. */
  setDiscreet(discreet: boolean): void {
    this.discreet = discreet;
  }

  /** Whether the socket is of any use while the app is out of sight. */
  listensInBackground(): boolean {
    return ALERT_REACH === 'open-tab' || (ALERT_REACH === 'background' && this.enabled);
  }

  isWatching(): boolean {
    return isInFront();
  }

  async canNotify(): Promise<boolean> {
    return this.enabled && !(await this.ports.copies.isAnyInFront());
  }

  show(news: News, audible: boolean): void {
    if (audible) playPack(this.pack().id);
    const arrival = arrivalOf(news);
    this.handlers.forEach((handler) => handler(arrival));
  }

  notify(news: News): Promise<void> {
    const pack = this.pack();
    if (this.discreet) return showNotification({ topic: 'waiting', title: t('alerts.unnamed'), pack });
    const arrival = arrivalOf(news);
    const title = headlineOf(arrival, this.ports.me()?.couple?.partner.displayName ?? null);
    return showNotification({
      topic: news.type,
      title,
      pack,
      tapBack: arrival.type === 'tap' ? arrival.kind : undefined,
    });
  }

  private pack(): Pack {
    return PACKS[this.ports.me()?.user.packId ?? DEFAULT_PACK_ID];
  }
}
