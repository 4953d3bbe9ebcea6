import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PINNED_FONT_SCALE, RADIUS, SPACE } from '@/constants/theme';
import { useIsPremium } from '@/hooks/account/use-premium';
import { themedStyles } from '@/hooks/ui/use-theme';
import { usePlansQuery } from '@/store/account/billing-api';
import { useAppSelector } from '@/store/hooks';
import { selectReachable } from '@/store/space/connection';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** The free tier's one ad. There is no ad network: it shows the app's own, and loads and tracks nothing. */
export function AdSlot(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isPremium = useIsPremium();
  const reachable = useAppSelector(selectReachable);
  // A launch is spared the call: connecting would only make it again.
  const { data: plans } = usePlansQuery(undefined, { skip: isPremium || !reachable });
  if (isPremium) return null;
  const onSale = plans?.length !== 0;

  function open(): void {
    if (onSale) navigation.navigate('Premium');
    else navigation.navigate('Tabs', { screen: 'Settings' });
  }

  return (
    <Touchable testID="ad-slot" onPress={open} style={styles.slot}>
      <Text variant="caption" tone="quiet" maxFontSizeMultiplier={PINNED_FONT_SCALE} style={styles.badge}>
        {t('premium.ad.label')}
      </Text>
      <Text variant="hint" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={PINNED_FONT_SCALE} style={styles.text}>
        {t(onSale ? 'premium.ad.text' : 'premium.ad.withoutPremium')}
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
