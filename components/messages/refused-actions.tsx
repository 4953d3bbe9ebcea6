import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { discardRefused, retryRefused } from '@/store/space/writes';

import { Button } from '../ui/button';

/** What can be done with a write that the server has refused. */
export function RefusedActions({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.actions}>
      <Button
        variant="plain"
        tone="danger"
        label={t('common.discard.confirm')}
        onPress={() => void dispatch(discardRefused(clientId))}
      />
      <Button variant="plain" label={t('common.retry')} onPress={() => void dispatch(retryRefused(clientId))} />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' } });
