import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TAP_KIND_LOOK } from '@/constants/tap-kinds';
import { PINNED_FONT_SCALE, RADIUS, SPACE, faintTint, tint } from '@/constants/theme';
import type { TapKind } from '@/contract/records';
import { useColors } from '@/hooks/ui/use-theme';

import { Text } from '../ui/text';
import { KindGlyph } from './kind-glyph';

export function KindChip({ kind, count = 1 }: { kind: TapKind; count?: number }): ReactElement {
  const { t } = useTranslation();
  const { tone } = TAP_KIND_LOOK[kind];
  const color = useColors()[tone];
  return (
    <View style={[styles.chip, { backgroundColor: faintTint(color), borderColor: tint(color) }]}>
      <KindGlyph kind={kind} size={18} />
      <Text variant="hint" tone={tone} maxFontSizeMultiplier={PINNED_FONT_SCALE} style={styles.label}>
        {t(`common.tapKinds.${kind}`)}
        {count > 1 && ` ${t('common.times', { count })}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACE.sm,
    paddingRight: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
