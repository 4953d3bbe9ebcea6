/**
 * What is known of a file afterwards. It was `saved` where the user chose, or the choice was `cancelled`. It was
 * `offered` whole to a share sheet or a browser, which don't tell. Or the browser has only `started` to fetch it.
 */
export type SaveOutcome = 'saved' | 'cancelled' | 'offered' | 'started';

export type RemoteFile = {
  url: string;
  name: string;
  /** About its size. */
  bytes: number;
  signal: AbortSignal;
  onProgress: (bytesReceived: number) => void;
};
