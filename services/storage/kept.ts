import { type Tables, startingWith } from './database';

/** A device's value stays for good. An owner's goes with every wipe, and when their token dies. */
type Scope = 'device' | 'owner';

/** The name and type of one small value on the device. `value` is never set: it only carries the type. */
export type Kept<Value, Within extends Scope = Scope> = { scope: Within; name: string; value?: Value };

export function deviceSetting<Value>(name: string): Kept<Value, 'device'> {
  return { scope: 'device', name };
}

export function ownerValue<Value>(name: string): Kept<Value, 'owner'> {
  return { scope: 'owner', name };
}

export async function readValue<Value>({ settings }: Tables, { scope, name }: Kept<Value>): Promise<Value | undefined> {
  const [row] = await settings.get([`${scope}/${name}`]);
  return row?.value as Value | undefined;
}

/** `undefined` removes it. */
export function writeValue<Value>(
  { settings }: Tables,
  kept: Kept<Value>,
  value: NoInfer<Value> | undefined,
): Promise<void> {
  const key = `${kept.scope}/${kept.name}`;
  return value === undefined ? settings.remove([key]) : settings.put([{ key, value }]);
}

export function eraseOwnerValues({ settings }: Tables): Promise<void> {
  return settings.clear(startingWith('owner/'));
}
