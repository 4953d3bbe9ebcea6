import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/premium/choice';
import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/theme';
import { PACKS, type PackId } from '@/contract/packs';
import { useIsPremium } from '@/hooks/account/use-premium';
import { useAttempt } from '@/hooks/forms/use-problem';
import { playPack } from '@/services/alerts/feedback';
import { useUpdateMeMutation } from '@/store/account/account-api';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/account/session';

export function PacksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const isPremium = useIsPremium();
  const savedId = useAppSelector((state) => selectUser(state)?.packId);
  const [updateMe, update] = useUpdateMeMutation();
  const chosenId = update.isLoading ? update.originalArgs?.packId : savedId;

  function choose(packId: PackId): void {
    void attempt(() => updateMe({ packId }).unwrap());
  }

  return (
    <Screen title={t('premium.packs.title')} leave="back">
      <Text tone="quiet">{t('premium.packs.intro')}</Text>
      {Object.values(PACKS).map(({ id, name, premium }) => {
        const locked = premium && !isPremium;
        return (
          <View key={id} style={styles.pack}>
            <Choice
              aria-label={locked ? t('premium.packs.locked', { name }) : name}
              label={name}
              hint={t(`premium.packs.hints.${id}`)}
              chosen={id === chosenId}
              locked={locked}
              onPress={() => (locked ? navigation.navigate('Premium') : choose(id))}
              style={styles.choice}
            />
            <IconButton
              icon="play-circle"
              tone="blue"
              label={t('premium.packs.preview', { name })}
              onPress={() => playPack(id)}
              style={styles.preview}
            />
          </View>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pack: { justifyContent: 'center' },
  choice: { paddingRight: SIZE.touch },
  // Over the card and not in it, since a control may not hold another.
  preview: { position: 'absolute', right: SPACE.sm },
});
