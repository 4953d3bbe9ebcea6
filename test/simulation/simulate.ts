import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { WebSocket } from 'ws';

import { audit } from './audit';
import { Device } from './device';
import { DEVICE_FAULTS } from './device-faults';
import { FaultyProxy } from './faulty-proxy';
import { type Random, seededRandom } from './random';
import { MAX_TIMELINE_PAGE } from '../../contract/limits';
import { TAP_KINDS, type Tap } from '../../contract/records';
import type { TimelinePage } from '../../contract/replies';
import { type Person, pair, signUp } from '../support/person';
import type { TestServer } from '../support/server';

/** Something done to the servers. `fire` resolves once they are back. */
export type Fault = { name: string; fire(): Promise<unknown> };

export type Simulation = {
  /** With several, the two of a couple are on different ones. */
  servers: TestServer[];
  /** Counts those that reach the phone's disk. A few more are pressed just as the app is killed. */
  taps: number;
  /** Fixes who taps and what fails, in which order. Timing is real, so two runs still differ. */
  seed: number;
  /** Fired one at a time, in this order, spread evenly over the run. */
  faults: Fault[];
};

type Member = { person: Person; device: Device };

const MOST_COUPLES = 100;
/** Keeps each device under the tap limit on average, though not in every burst. */
const MS_PER_TAP = 2200;
const MS_PER_SERVER_FAULT = 5000;
/** Enough for the heartbeat to find an idle dead link, the longest backoff, and a minute's wait at the limit. */
const SETTLE_MS = 150_000;

async function gather(servers: TestServer[], couples: number, folder: string): Promise<Member[]> {
  const members: Member[] = [];
  const serverFor = (index: number) => servers[index % servers.length] as TestServer;
  const equip = async (person: Person, server: TestServer) => {
    const file = path.join(folder, `${person.id}.db`);
    return { person, device: new Device(await FaultyProxy.start(server), person.token, await person.me(), file) };
  };
  for (let index = 0; index < couples; index += 1) {
    const [one, other] = await Promise.all([signUp(serverFor(index)), signUp(serverFor(index + 1))]);
    await pair(one, other);
    const [first, second] = await Promise.all([equip(one, serverFor(index)), equip(other, serverFor(index + 1))]);
    first.device.partner = second.device;
    second.device.partner = first.device;
    members.push(first, second);
  }
  return members;
}

async function storedTaps(person: Person): Promise<Tap[]> {
  const taps: Tap[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const query = `type=tap&limit=${MAX_TIMELINE_PAGE}${cursor && `&cursor=${encodeURIComponent(cursor)}`}`;
    const page: TimelinePage = await person.ok('GET', `/timeline?${query}`);
    taps.push(...page.events.flatMap((event) => (event.type === 'tap' ? [event.tap] : [])));
    cursor = page.nextCursor;
  }
  return taps.filter(({ senderId }) => senderId === person.id).reverse();
}

async function play(devices: Device[], { taps, faults }: Simulation, random: Random) {
  const fired: Record<string, number> = {};
  const count = (name: string) => (fired[name] = (fired[name] ?? 0) + 1);
  const msPerTap = Math.max(MS_PER_TAP / devices.length, (faults.length * MS_PER_SERVER_FAULT) / taps);
  const underWay: unknown[] = [];
  let serverFault: Promise<unknown> = Promise.resolve();
  let nextFault = 0;
  let pressed = 0;
  const made = () => pressed - devices.reduce((sum, { interrupted }) => sum + interrupted, 0);

  while (made() < taps) {
    const device = random.pick(devices);
    const burst = Math.min(random.pick([1, 1, 1, 2, 3, 8]), taps - made());
    for (let index = 0; index < burst; index += 1) {
      const kind = random.pick(TAP_KINDS);
      if (device.press(kind)) pressed += 1;
    }
    // Faults come just after a press, when there is most to lose.
    const pause = random.between(0, 8);
    await sleep(pause);
    if (random.between(1, 3) === 1) {
      const [name, fire] = random.pick(Object.entries(DEVICE_FAULTS));
      count(name);
      underWay.push(fire(random.pick([device, device.partner]), random.between(500, 8000)));
    }
    while (nextFault < faults.length && made() >= (taps * (nextFault + 1)) / (faults.length + 1)) {
      const fault = faults[nextFault++] as Fault;
      await serverFault;
      count(fault.name);
      serverFault = fault.fire();
    }
    await sleep(Math.max(0, msPerTap * burst - pause));
  }
  await Promise.all([...underWay, serverFault]);
  return fired;
}

/** Runs the app's outbox, socket and receipt code against real servers, and reports each broken promise. */
export async function simulate(simulation: Simulation) {
  Object.assign(globalThis, { WebSocket });
  const { servers, taps, seed } = simulation;
  const startedAt = Date.now();
  const folder = mkdtempSync(path.join(tmpdir(), 'couples-simulation-'));
  const members = await gather(servers, Math.min(MOST_COUPLES, Math.ceil(taps / 20)), folder);
  const devices = members.map(({ device }) => device);
  try {
    await Promise.all(devices.map((device) => device.launch()));
    const faults = await play(devices, simulation, seededRandom(seed));

    // No link is mended by hand: the apps must find the dead ones themselves.
    const stored = new Map<Device, Tap[]>();
    const giveUpAt = Date.now() + SETTLE_MS;
    for (let unsettled = members; unsettled.length > 0 && Date.now() < giveUpAt;) {
      await sleep(1000);
      for (const { person, device } of unsettled) stored.set(device, await storedTaps(person));
      unsettled = unsettled.filter(({ device }) => device.queued > 0 || audit(device, stored.get(device) ?? []).length);
    }
    for (const { person, device } of members) stored.set(device, await storedTaps(person));

    const pressedAt = new Map(devices.flatMap(({ presses }) => presses.map(({ clientId, at }) => [clientId, at])));
    const allStored = [...stored.values()].flat();
    const misdated = ({ clientId, sentAt }: Tap) =>
      Math.abs(Date.parse(sentAt) - (pressedAt.get(clientId) ?? 0)) > 60_000;
    return {
      violations: devices.flatMap((device) => audit(device, stored.get(device) ?? [])),
      figures: {
        seed,
        couples: devices.length / 2,
        pressed: pressedAt.size,
        'killed before saving': devices.flatMap(({ presses }) => presses.filter(({ saved }) => !saved)).length,
        stored: allStored.length,
        played: devices.reduce((sum, { played }) => sum + played.length, 0),
        'dated over a minute off': allStored.filter(misdated).length,
        connections: devices.reduce((sum, { proxy }) => sum + proxy.socketsOpened, 0),
        ...faults,
        seconds: Math.round((Date.now() - startedAt) / 1000),
      },
    };
  } finally {
    for (const device of devices) device.kill();
    await Promise.all(devices.map(({ proxy }) => proxy.stop()));
    rmSync(folder, { recursive: true, force: true });
  }
}

/** Prints the outcome, and tells whether every promise was kept. */
export function report({ figures, violations }: Awaited<ReturnType<typeof simulate>>) {
  for (const [name, value] of Object.entries({ ...figures, violations: violations.length })) {
    console.log(`${name.padEnd(26)}${value}`);
  }
  for (const violation of violations.slice(0, 20)) console.error(violation);
  return violations.length === 0;
}
