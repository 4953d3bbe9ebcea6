import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gradient } from '@/components/ui/gradient';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PINNED_FONT_SCALE, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/ui/use-theme';

export const FOLD_HEIGHT = 22;

/** The edge under which Home's cards go on. It names what is unread for as long as any of that lies below. */
export function Fold({ unreadCount, onReadOn }: { unreadCount: number; onReadOn: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { page } = useColors();
  return (
    <>
      <Gradient colors={[`${page}00`, page, page]} start={{ x: 0, y: 0 }} end={{ x: 0, y: 1 }} style={styles.fade}>
        <Icon name="chevron-down" tone="quiet" size={14} />
      </Gradient>
      {unreadCount > 0 && (
        <Touchable accessibilityHint={t('home.unread.readOn')} onPress={onReadOn} style={styles.target}>
          <View style={styles.pill}>
            <Text variant="caption" tone="onFill" maxFontSizeMultiplier={PINNED_FONT_SCALE} style={styles.count}>
              {t('home.unread.tab', { count: unreadCount })}
            </Text>
            <Icon name="chevron-down" tone="onFill" size={14} />
          </View>
        </Touchable>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: FOLD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  target: { position: 'absolute', bottom: 2, alignSelf: 'center', justifyContent: 'flex-end' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.rose,
  },
  count: { fontWeight: '700' },
}));
