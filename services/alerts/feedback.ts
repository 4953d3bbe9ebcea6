import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

import { PACKS, type PackId } from '@/contract/packs';

import { reportError } from '../crash-reports';
import { PACK_SOUNDS } from './pack-sounds';
import { playSound } from './sound';
import { vibrate } from './vibration';

/** What a press feels like. */
export function pulse(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(reportError);
}

export function playPack(id: PackId): void {
  vibrate(PACKS[id].hapticPattern);
  playSound(PACK_SOUNDS[id]).catch(reportError);
}
