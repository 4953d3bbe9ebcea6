import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Dialog } from '../ui/dialog';
import { IconTile } from '../ui/icon';
import { Text } from '../ui/text';

const STEPS = [
  { name: 'share', icon: 'share-outline' },
  { name: 'add', icon: 'add-circle-outline' },
  { name: 'open', icon: 'heart' },
] as const;

/** Safari has no button or prompt for installing that a page could offer. */
export function HomeScreenSteps({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="phone-portrait"
      title={t('alerts.homeScreen.title')}
      cancelLabel={t('common.close')}
      onCancel={onClose}
    >
      <View role="list" style={styles.steps}>
        {STEPS.map(({ name, icon }) => (
          <View key={name} role="listitem" style={styles.step}>
            <IconTile name={icon} />
            <Text style={styles.words}>{t(`alerts.homeScreen.${name}`)}</Text>
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACE.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
