import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PINNED_FONT_SCALE, RADIUS, SPACE } from '@/constants/theme';
import { useIsPremium } from '@/hooks/account/use-premium';
import { themedStyles } from '@/hooks/ui/use-theme';
import { usePlansQuery } from '@/store/account/billing-api';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** The free tier's one ad. There is no ad network: it shows the app's own, and loads and tracks nothing. */
export function AdSlot(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isPremium = useIsPremium();
  const { data: plans, refetch } = usePlansQuery(undefined, { skip: isPremium });
  if (isPremium) return null;

  async function open(): Promise<void> {
    const offered = plans ?? (await refetch()).data;
    if (offered?.length === 0) navigation.navigate('Tabs', { screen: 'Settings' });
    else navigation.navigate('Premium');
  }

  return (
    <Touchable testID="ad-slot" onPress={open} style={styles.slot}>
      <Text variant="caption" tone="quiet" maxFontSizeMultiplier={PINNED_FONT_SCALE} style={styles.badge}>
        {t('premium.ad.label')}
      </Text>
      <Text variant="hint" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={PINNED_FONT_SCALE} style={styles.text}>
        {plans?.length === 0 ? t('premium.ad.withoutPremium') : t('premium.ad.text')}
      </Text>
      <Icon name="chevron-forward" size={16} tone="quiet" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  badge: { paddingHorizontal: SPACE.xs, borderRadius: SPACE.xs, borderWidth: 1, borderColor: colors.outline },
  text: { flex: 1 },
}));
