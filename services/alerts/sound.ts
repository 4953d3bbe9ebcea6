import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const players = new Map<number, AudioPlayer>();

/** Obeys the silent switch, and plays over the user's music without stopping it. */
export async function playSound(asset: number): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  const player = players.get(asset) ?? createAudioPlayer(asset);
  if (players.has(asset)) await player.seekTo(0);
  players.set(asset, player);
  player.play();
}
