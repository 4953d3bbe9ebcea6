import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Rect, Svg, Text } from 'react-native-svg';

import { AppMark } from '@/components/app-mark';
import { PALETTES, RADIUS } from '@/constants/theme';

const SIDE = 300;
const CENTRED = { x: SIDE / 2, textAnchor: 'middle' } as const;
/** A generous letter width, as a share of the font size: SVG text doesn't wrap, so a long address shrinks. */
const LETTER_WIDTH = 0.62;

type Props = { code: string; serverUrl: string; ref: Ref<Svg> };

/** Always in the light palette, since it is made to be looked at in another app. */
export function InvitationPicture({ code, serverUrl, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const { page, card, ink, quiet, rose, blue, pastelRose } = PALETTES.light;
  return (
    <View
      accessible
      role="img"
      aria-label={t('pairing.invitation.described', { code, serverUrl })}
      style={styles.frame}
    >
      <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${SIDE} ${SIDE}`}>
        <Rect width={SIDE} height={SIDE} fill={page} />
        <G transform="translate(110 14) scale(0.8)">
          <AppMark color={rose} />
        </G>
        <Text {...CENTRED} y={110} fontSize={18} fontWeight="700" fill={ink}>
          {t('pairing.invitation.headline')}
        </Text>
        <Rect x={30} y={128} width={240} height={92} rx={RADIUS.card} fill={card} stroke={pastelRose} />
        <Text {...CENTRED} y={155} fontSize={12} fill={quiet}>
          {t('pairing.invitation.codeLabel')}
        </Text>
        <Text {...CENTRED} y={198} fontSize={34} fontWeight="800" letterSpacing={4} fill={rose}>
          {code}
        </Text>
        <Text {...CENTRED} y={248} fontSize={12} fill={quiet}>
          {t('pairing.invitation.serverLabel')}
        </Text>
        <Text
          {...CENTRED}
          y={269}
          fontSize={Math.min(15, 270 / (serverUrl.length * LETTER_WIDTH))}
          fontWeight="600"
          fill={blue}
        >
          {serverUrl}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1, overflow: 'hidden', borderRadius: RADIUS.card },
});
