const players = new Map<string, HTMLAudioElement>();

/** Not expo-audio, whose web player leaves the browser's refusal below as an unhandled error. */
export async function playSound(url: string): Promise<void> {
  const player = players.get(url) ?? new Audio(url);
  players.set(url, player);
  player.currentTime = 0;
  await player.play().catch((error: unknown) => {
    // A page may make no sound until it has been clicked once.
    if (!(error instanceof DOMException && error.name === 'NotAllowedError')) throw error;
  });
}
