import { Asset } from 'expo-asset';

const players = new Map<number, HTMLAudioElement>();

/** Not expo-audio, whose web player leaves the browser's refusal below as an unhandled error. */
export async function playSound(asset: number): Promise<void> {
  const player = players.get(asset) ?? new Audio(Asset.fromModule(asset).uri);
  players.set(asset, player);
  player.currentTime = 0;
  await player.play().catch((error: unknown) => {
    // A page may make no sound until it has been clicked once.
    if (!(error instanceof DOMException && error.name === 'NotAllowedError')) throw error;
  });
}
