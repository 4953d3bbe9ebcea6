import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { LoadingState } from '../ui/states';

type Props = {
  /** The list holds as many entries as it may, so earlier ones take their place. */
  full: boolean;
  failed: boolean;
  onLoad: () => void;
  onRetry: () => void;
  onTurnPage: () => void;
};

function Loading({ onLoad }: Pick<Props, 'onLoad'>): ReactElement {
  useEffect(() => void onLoad(), [onLoad]);
  return <LoadingState />;
}

/** The list's last row. It is mounted only when the reader comes near it, and that loads what is older. */
export function OlderRow({ full, failed, onLoad, onRetry, onTurnPage }: Props): ReactElement {
  const { t } = useTranslation();
  if (!full && !failed) return <Loading onLoad={onLoad} />;
  const retry = { label: t('common.retry'), onPress: onRetry };
  return (
    <View style={styles.row}>
      {full ? (
        <Button variant="soft" label={t('timeline.showEarlier')} onPress={onTurnPage} />
      ) : (
        <Notice tone="blue" icon="cloud-offline-outline" message={t('timeline.moreFailed')} action={retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACE.md } });
