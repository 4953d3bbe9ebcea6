import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { WebSocket } from 'ws';

import { type Member, audit } from './audit';
import { Device } from './device';
import { DEVICE_FAULTS } from './device-faults';
import { FaultyProxy } from './faulty-proxy';
import { type Random, seededRandom } from './random';
import { WRITING, WRITING_MIX } from './writing';
import { TAP_KINDS } from '../../contract/records';
import { type Person, pair, signIn, signUp } from '../support/person';
import type { TestServer } from '../support/server';

/** Something done to the servers. `fire` resolves once they are back. */
type Fault = { name: string; fire(): Promise<unknown> };

type Simulation = {
  /** With several, a person's two devices are on different ones. */
  servers: TestServer[];
  /** About as many other writes are mixed in. */
  taps: number;
  /** Fixes who writes what and what fails, in which order. Timing is real, so two runs still differ. */
  seed: number;
  /** Fired one at a time, in this order, spread evenly over the run. */
  faults: Fault[];
};

const MOST_COUPLES = 50;
/** Keeps each person under the tap limit on average, though not in every burst. */
const MS_PER_TAP = 2200;
const MS_PER_SERVER_FAULT = 5000;
/** Enough for the heartbeat to find an idle dead link, the longest backoff, and a minute's wait at the limit. */
const SETTLE_MS = 150_000;

async function gather(servers: TestServer[], couples: number, folder: string): Promise<Member[]> {
  const serverFor = (index: number) => servers[index % servers.length] as TestServer;
  const deviceOf = async (person: Person) =>
    new Device(
      await FaultyProxy.start(person.server),
      person.token,
      await person.me(),
      path.join(folder, randomUUID()),
    );
  const equip = async (person: Person, otherServer: TestServer): Promise<Member> => ({
    person,
    devices: [await deviceOf(person), await deviceOf(await signIn(otherServer, person.email))],
  });
  const members: Member[] = [];
  for (let index = 0; index < couples; index += 1) {
    const [near, far] = [serverFor(index), serverFor(index + 1)];
    const [one, other] = await Promise.all([signUp(near), signUp(far, { timeZone: 'Asia/Tokyo' })]);
    await pair(one, other);
    const [first, second] = await Promise.all([equip(one, far), equip(other, near)]);
    for (const device of first.devices) device.partnersDevices = second.devices;
    for (const device of second.devices) device.partnersDevices = first.devices;
    members.push(first, second);
  }
  return members;
}

async function play(members: Member[], { taps, faults }: Simulation, random: Random) {
  const fired: Record<string, number> = {};
  const count = (name: string) => (fired[name] = (fired[name] ?? 0) + 1);
  const msPerTap = Math.max(MS_PER_TAP / members.length, (faults.length * MS_PER_SERVER_FAULT) / taps);
  const underWay: unknown[] = [];
  let serverFault: Promise<unknown> = Promise.resolve();
  let nextFault = 0;
  let pressed = 0;

  while (pressed < taps) {
    const place = random.pick([0, 1] as const);
    const device = random.pick(members).devices[place];
    const burst = Math.min(random.pick([1, 1, 1, 2, 3, 8]), taps - pressed);
    for (let index = 0; index < burst; index += 1) {
      await sleep(random.pick([0, 0, 20]));
      if (device.write(randomUUID(), { type: 'tap', kind: random.pick(TAP_KINDS) })) pressed += 1;
      const name = random.pick(WRITING_MIX);
      count(name);
      underWay.push(WRITING[name]?.(device, random, place));
    }
    // Faults come just after a write, when there is most to lose.
    const pause = random.pick([0, 0, 2, 5, 10]);
    if (pause > 0) await sleep(pause);
    const name = random.pick([...Object.keys(DEVICE_FAULTS), 'app restart', 'app in the background']);
    count(name);
    underWay.push(
      DEVICE_FAULTS[name]?.(random.pick([device, device, ...device.partnersDevices]), random.between(500, 8000)),
    );
    while (nextFault < faults.length && pressed >= (taps * (nextFault + 1)) / (faults.length + 1)) {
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

/** Runs the app's sync and storage code against real servers, and reports each broken promise. */
export async function simulate(simulation: Simulation) {
  Object.assign(globalThis, { WebSocket });
  const { servers, taps, seed } = simulation;
  const startedAt = Date.now();
  const folder = mkdtempSync(path.join(tmpdir(), 'couples-simulation-'));
  const members = await gather(servers, Math.min(MOST_COUPLES, Math.ceil(taps / 30)), folder);
  const devices = members.flatMap((member) => member.devices);
  try {
    await Promise.all(devices.map((device) => device.launch()));
    const faults = await play(members, simulation, seededRandom(seed));

    // No link is mended by hand: the apps must find the dead ones themselves.
    const giveUpAt = Date.now() + SETTLE_MS;
    let violations: string[];
    do {
      await sleep(1000);
      violations = (await Promise.all(members.map(audit))).flat();
    } while (violations.length > 0 && Date.now() < giveUpAt);

    const acts = devices.flatMap((device) => device.acts);
    return {
      violations,
      figures: {
        seed,
        couples: members.length / 2,
        devices: devices.length,
        writes: acts.length,
        'killed before saving': acts.filter(({ saved }) => !saved).length,
        taps,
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
