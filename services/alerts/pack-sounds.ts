import type { PackId } from '@/contract/packs';

export const PACK_SOUNDS: Record<PackId, number> = {
  default: require('../../assets/sounds/pack_default.wav'),
  heartbeat: require('../../assets/sounds/pack_heartbeat.wav'),
  chimes: require('../../assets/sounds/pack_chimes.wav'),
  raindrops: require('../../assets/sounds/pack_raindrops.wav'),
};
