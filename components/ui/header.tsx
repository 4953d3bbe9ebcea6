import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

import { BannerSlot } from '../arrivals/banner-slot';
import { IconButton } from './button';
import { Text } from './text';

export type HeaderProps = { title: string; leave?: 'back' | 'close'; action?: ReactNode };

export function Header({ title, leave, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        {leave && (
          <IconButton
            icon={leave === 'back' ? 'chevron-back' : 'close'}
            label={t(`common.${leave}`)}
            onPress={() => navigation.goBack()}
          />
        )}
        <BannerSlot>
          <Text role="heading" variant="title" numberOfLines={2} style={!leave && styles.inset}>
            {title}
          </Text>
        </BannerSlot>
        {action}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.hairline },
  content: {
    width: '100%',
    maxWidth: SIZE.page,
    minHeight: SIZE.bar - 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
  },
  inset: { paddingLeft: SPACE.sm },
}));
