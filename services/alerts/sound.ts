import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const players = new Map<BundledFile, AudioPlayer>();

/** Obeys the silent switch, and plays over the user's music without stopping it. */
export async function playSound(asset: BundledFile): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  const player = players.get(asset) ?? createAudioPlayer(asset);
  if (players.has(asset)) await player.seekTo(0);
  players.set(asset, player);
  player.play();
}
