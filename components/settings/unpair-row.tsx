import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { PAST_SPACE_DAYS } from '@/contract/limits';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { useAttempt } from '@/hooks/forms/use-problem';
import { useUnpairMutation } from '@/store/account/account-api';

const CONSEQUENCES = [
  { name: 'closes', icon: 'close-circle-outline' },
  { name: 'kept', icon: 'time-outline' },
  { name: 'fresh', icon: 'leaf-outline' },
] as const;

export function UnpairRow(): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const name = usePartnerName();
  const [unpair] = useUnpairMutation();
  const [asking, setAsking] = useState(false);

  function confirm(): void {
    // The dialog goes first: it would cover the retry toast.
    setAsking(false);
    void attempt(() => unpair().unwrap(), { retry: () => setAsking(true) });
  }

  return (
    <>
      <Row
        icon="heart-dislike"
        tone="danger"
        label={t('settings.unpair.label')}
        hint={t('settings.unpair.hint', { name })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          icon="heart-dislike"
          tone="danger"
          title={t('settings.unpair.title', { name })}

          confirm={{ label: t('settings.unpair.label'), onPress: confirm }}
          onCancel={() => setAsking(false)}
        >
          {CONSEQUENCES.map(({ name: consequence, icon }) => (
            <View key={consequence} style={styles.consequence}>
              <Icon name={icon} tone="quiet" />
              <Text style={styles.words}>{t(`settings.unpair.${consequence}`, { days: PAST_SPACE_DAYS })}</Text>
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  consequence: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1 },
});
