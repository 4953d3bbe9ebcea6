import type { OwnerStorage } from './device-storage';
import { coalesce } from '../serial';

/** What an editor holds, saved as it is typed. A failure is only reported, since the text is still on the screen. */
export class Draft<Value> {
  private latest: Value | undefined;
  private readonly write = coalesce(() => this.storage.writeDraft(this.key, this.latest).catch(this.onError));

  constructor(
    private readonly storage: OwnerStorage,
    private readonly key: string,
    private readonly onError: (error: unknown) => void,
  ) {}

  readonly read = (): Promise<Value | undefined> =>
    this.storage.readDraft(this.key).catch(this.onError) as Promise<Value | undefined>;

  /** `undefined` removes it. */
  readonly save = (value: Value | undefined): void => {
    this.latest = value;
    void this.write();
  };
}
