import type { TapKind } from '@/contract/records';
import { layOver, toEntry } from '@/services/sync/entry';
import { isRefused } from '@/services/sync/write';
import type { RootState } from '@/store';
import { accountApi } from '@/store/account/account-api';
import { selectOnline } from '@/store/space/connection';
import { selectCaughtUp, selectViewer, selectWrites } from '@/store/space/space';
import { selectLastTap, sendTap } from '@/store/space/taps';

import { type App, launchSignedIn, until } from './app';
import { cleanUp } from './clean-up';
import { FaultyProxy } from '../simulation/faulty-proxy';
import { type Person, type SignUpOptions, newCouple, signIn } from '../support/person';
import { type ServerOptions, type TestServer, startServer } from '../support/server';

/** Drives an app through its store, as its screens do. */
export function drive({ store, stop }: App) {
  const read = <Value>(select: (state: RootState) => Value) => select(store.getState());
  const services = store.dispatch((_dispatch, _getState, extra) => extra);
  return {
    store,
    services,
    stop,
    read,
    dispatch: store.dispatch,
    tap: (kind: TapKind = 'thinking') => store.dispatch(sendTap(kind)),
    until: (holds: (state: RootState) => unknown) => until(() => read(holds), String(holds), 30_000),
    untilTap: (state: string) => until(() => read(selectLastTap)?.state === state, `the tap to be ${state}`, 30_000),
    untilSent: () => until(() => read(selectWrites).every(isRefused), 'the outbox to drain', 30_000),
    /** The timeline as the screens get it. */
    async entries() {
      const viewer = read(selectViewer);
      const { events } = await services.sync.replica!.reader.page({}, 10_000, viewer.timeZone);
      return layOver(events.map(toEntry), read(selectWrites), viewer);
    },
    async signIn(server: TestServer, email: string, password?: string) {
      await store.dispatch(accountApi.endpoints.requestCode.initiate({ email })).unwrap();
      const code = await server.codeFor(email);
      await store.dispatch(accountApi.endpoints.verifyCode.initiate({ email, code, password })).unwrap();
    },
  };
}

/** A server with no options serves the file's next test too, unless its clock was moved. */
const spareServers: TestServer[] = [];
afterAll(() => Promise.all(spareServers.map((server) => server.remove())));

export async function serverForTest(options: ServerOptions = {}) {
  const isPlain = Object.keys(options).length === 0;
  const server = (isPlain && spareServers.pop()) || (await startServer(options));
  cleanUp(() => (isPlain && server.isRunning && server.isOnTime ? spareServers.push(server) : server.remove()));
  const proxy = await FaultyProxy.start(server);
  cleanUp(() => proxy.stop());
  return { server, proxy };
}

type Options = ServerOptions & { ana?: SignUpOptions; ben?: SignUpOptions };

/** Ana's app, online through a proxy that can fail. `ana` is another device of hers, and `ben` her partner. */
export async function anaOnHerPhone({ ana: first, ben: second, ...options }: Options = {}) {
  const { server, proxy } = await serverForTest(options);
  const { a: onPhone, b: ben, coupleId } = await newCouple(server, first, second);
  const app = drive(await launchSignedIn(proxy, onPhone));
  await app.until(selectCaughtUp);
  async function goOffline() {
    proxy.setReachable(false);
    await app.until((state) => !selectOnline(state));
  }
  return { server, proxy, app, ana: await signIn(server, onPhone.email), ben, coupleId, goOffline };
}

/** The couple's taps as the server has them, oldest first. */
export async function storedTaps(person: Person) {
  const { events } = await person.ok('GET', '/timeline?type=tap&limit=200');
  return events.map((event) => event.tap).reverse();
}

/** Moves the phone's clock, which then runs on. */
export function setPhoneClock(instant: number) {
  const realNow = Date.now;
  const error = instant - realNow();
  Date.now = () => realNow() + error;
  cleanUp(() => (Date.now = realNow));
}

/** Sends many taps, moving the server's clock on whenever the limit is reached. */
export async function tapMany(server: TestServer, person: Person, count: number) {
  const socket = await person.connect();
  for (let sent = 0; sent < count; sent += 1) {
    if (sent % 30 === 29) await server.advanceClock(61_000);
    await socket.tap();
  }
  await socket.close();
}

export function gate() {
  let open!: () => void;
  return { opened: new Promise<void>((resolve) => (open = resolve)), open };
}
