/**
 * How long a value stays. `device`: for good. `lasting`: until its owner leaves the device. `readable`: only while
 * they are signed in, so a dead token erases it too.
 */
export type Scope = 'device' | 'lasting' | 'readable';

/** The name and type of one small value on the device. `value` is never set: it only carries the type. */
export type Kept<Value, Within extends Scope = Scope> = { scope: Within; name: string; value?: Value };
export type OwnedValue<Value> = Kept<Value, 'lasting' | 'readable'>;

export function deviceSetting<Value>(name: string): Kept<Value, 'device'> {
  return { scope: 'device', name };
}

export function ownerValue<Value>(name: string): Kept<Value, 'readable'> {
  return { scope: 'readable', name };
}
