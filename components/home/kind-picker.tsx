import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeartDisc } from '@/components/heart-disc';
import { KindGlyph } from '@/components/kinds/kind-glyph';
import { Button } from '@/components/ui/button';
import { Overlay } from '@/components/ui/dialog';
import { Intro } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { HEART, PINNED_FONT_SCALE, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { TAP_KINDS, type TapKind } from '@/contract/records';
import { themedStyles } from '@/hooks/ui/use-theme';

type Props = { onChoose: (kind: TapKind) => void; onDismiss: () => void };

export function KindPicker({ onChoose, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('home.tap.pickerTitle');
  return (
    <Overlay label={title} placement="flex-end" onDismiss={onDismiss}>
      <Intro title={title} />
      <View style={styles.grid}>
        {TAP_KINDS.map((kind) => (
          <Touchable key={kind} onPress={() => onChoose(kind)} style={styles.kind}>
            <HeartDisc kind={kind} size={SIZE.disc}>
              <KindGlyph kind={kind} size={SIZE.disc * 0.56} color={HEART.glyph} />
            </HeartDisc>
            <Text variant="label" centered maxFontSizeMultiplier={PINNED_FONT_SCALE}>
              {t(`common.tapKinds.${kind}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button variant="plain" label={t('common.cancel')} onPress={onDismiss} />
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  kind: {
    flexBasis: '45%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
