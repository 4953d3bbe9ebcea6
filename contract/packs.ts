export const PACK_IDS = ['default', 'heartbeat', 'chimes', 'raindrops'] as const;
export type PackId = (typeof PACK_IDS)[number];

export type Pack = {
  id: PackId;
  name: string;
  premium: boolean;
  soundFile: string;
  /** Milliseconds, as pairs of a wait and a buzz. */
  hapticPattern: readonly number[];
};

export const DEFAULT_PACK_ID: PackId = 'default';

export const PACKS: Readonly<Record<PackId, Pack>> = {
  default: {
    id: 'default',
    name: 'Default',
    premium: false,
    soundFile: 'pack_default.wav',
    hapticPattern: [0, 70, 110, 70],
  },
  heartbeat: {
    id: 'heartbeat',
    name: 'Heartbeat',
    premium: true,
    soundFile: 'pack_heartbeat.wav',
    hapticPattern: [0, 110, 110, 60, 440, 110, 110, 60],
  },
  chimes: {
    id: 'chimes',
    name: 'Chimes',
    premium: true,
    soundFile: 'pack_chimes.wav',
    hapticPattern: [0, 40, 110, 60, 90, 160],
  },
  raindrops: {
    id: 'raindrops',
    name: 'Raindrops',
    premium: true,
    soundFile: 'pack_raindrops.wav',
    hapticPattern: [0, 25, 155, 25, 85, 25, 215, 25, 105, 25],
  },
};

/** Default stands in for a premium pack that is not paid for, and for one that this release lacks. */
export function packInForce(packId: string, isPremium: boolean): Pack {
  const chosen = Object.values(PACKS).find(({ id }) => id === packId);
  return chosen && (isPremium || !chosen.premium) ? chosen : PACKS[DEFAULT_PACK_ID];
}
