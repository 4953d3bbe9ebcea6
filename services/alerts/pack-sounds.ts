import chimes from '@/assets/sounds/pack_chimes.wav';
import plain from '@/assets/sounds/pack_default.wav';
import heartbeat from '@/assets/sounds/pack_heartbeat.wav';
import raindrops from '@/assets/sounds/pack_raindrops.wav';
import type { PackId } from '@/contract/packs';

export const PACK_SOUNDS: Record<PackId, BundledFile> = { default: plain, heartbeat, chimes, raindrops };
