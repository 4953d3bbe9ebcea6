import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { KindGlyph } from '@/components/kinds/kind-glyph';
import { Motion } from '@/components/ui/motion';
import { Text } from '@/components/ui/text';
import { HEART_BOX, HEART_PATH } from '@/constants/mark';
import { TAP_KIND_LOOK } from '@/constants/tap-kinds';
import { HEART, RADIUS, faintTint } from '@/constants/theme';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { useIsShort } from '@/hooks/ui/use-is-short';
import type { RootState } from '@/store';
import type { PassingTap } from '@/store/alerts/arrivals';
import { useAppSelector } from '@/store/hooks';
import { selectPartnerLastTap, selectUnread } from '@/store/space/space';
import { selectLastTap } from '@/store/space/taps';

export const BUTTON_SIZE = { min: 96, max: 216 };
const HALO_SCALES = [1.14, 1.28];
const RING_DELAYS_MS = [0, 280];
/** What a sentence with the partner's name needs. */
const SENTENCE = { minSize: 170, maxNameLength: 10 };

function selectOwesTap(state: RootState): boolean {
  const tappedAt = selectLastTap(state)?.sentAt ?? '';
  return [selectPartnerLastTap(state), selectUnread(state).messages.at(-1)].some(
    (came) => came && came.sentAt > tappedAt,
  );
}

/** The glow around the button. Rings leave it with a tap that is sent, and close in on it with one that comes. */
export function TapHalo({ tap }: { tap: PassingTap | null }): ReactElement {
  const [light, deep] = TAP_KIND_LOOK[tap?.kind ?? 'thinking'].gradient;
  return (
    <>
      {HALO_SCALES.map((scale) => (
        <View key={scale} style={[styles.round, { backgroundColor: faintTint(deep), transform: [{ scale }] }]} />
      ))}
      {tap &&
        RING_DELAYS_MS.map((delayMs) => (
          <Motion
            key={`${tap.id} ${delayMs}`}
            testID="ripple"
            name={tap.mine ? 'spread' : 'gather'}
            delayMs={delayMs}
            style={[styles.round, { backgroundColor: light, opacity: 0 }]}
          />
        ))}
    </>
  );
}

/** A heart at rest, which becomes each tap that passes through it. */
export function TapFace({ tap }: { tap: PassingTap | null }): ReactElement {
  const { t } = useTranslation();
  const name = usePartnerName();
  const owesTap = useAppSelector(selectOwesTap);
  // Only words and a kind's glyph go by this, so a first guess will do.
  const [size, setSize] = useState(useIsShort() ? BUTTON_SIZE.min : BUTTON_SIZE.max);
  const roomy = size >= SENTENCE.minSize;

  function captionOf({ kind, mine }: PassingTap): string {
    if (mine || name.length > SENTENCE.maxNameLength) return t(`common.tapKinds.${kind}`);
    return t(roomy ? `alerts.tap.${kind}` : 'home.arrival.from', { name });
  }

  const caption = tap ? captionOf(tap) : owesTap && t('home.tap.back');
  const glyphPercent = caption ? 38 : 44;
  return (
    <View style={styles.face} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout.width)}>
      {tap ? (
        <Motion key={tap.id} name={tap.kind}>
          <KindGlyph kind={tap.kind} size={Math.round((size * glyphPercent) / 100)} color={HEART.glyph} />
        </Motion>
      ) : (
        <View style={{ width: `${glyphPercent}%`, height: `${glyphPercent}%` }}>
          <Svg width="100%" height="100%" viewBox={HEART_BOX}>
            <Path d={HEART_PATH} fill={HEART.glyph} />
          </Svg>
        </View>
      )}
      {caption && (
        <Text
          variant={roomy ? 'label' : 'caption'}
          centered
          numberOfLines={2}
          allowFontScaling={false}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  round: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, pointerEvents: 'none' },
  face: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  caption: { maxWidth: '66%', marginTop: 4, color: HEART.glyph, fontWeight: '700' },
});
