import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { FREE_SAVED_STATUSES } from '@/contract/limits';
import type { SavedStatus } from '@/contract/records';
import { useIsPremium } from '@/hooks/account/use-premium';
import { useAttempt } from '@/hooks/forms/use-problem';
import { useRemoveSavedStatusMutation, useSavedStatusesQuery } from '@/store/space/status-api';

import { IconButton } from '../ui/button';
import { RowGroup } from '../ui/row';
import { ErrorState, LoadingState } from '../ui/states';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

type Props = { onUse: (shortcut: SavedStatus) => void };

function Shortcut({ shortcut, onUse }: Props & { shortcut: SavedStatus }): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [remove, removal] = useRemoveSavedStatusMutation();
  const status = `${shortcut.emoji} ${shortcut.message}`.trim();
  return (
    <View style={styles.shortcut}>
      <Touchable aria-label={t('home.status.use', { status })} onPress={() => onUse(shortcut)} style={styles.use}>
        <Text variant="title">{shortcut.emoji}</Text>
        <Text style={styles.message}>{shortcut.message}</Text>
      </Touchable>
      <IconButton
        icon="close-circle-outline"
        tone="quiet"
        label={t('home.status.remove', { status })}
        disabled={removal.isLoading}
        onPress={() => void attempt(() => remove(shortcut.id).unwrap())}
      />
    </View>
  );
}

export function ShortcutList({ onUse }: Props): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  // Another device of this user's may have changed them, and no frame says so.
  const { data: shortcuts, error, refetch } = useSavedStatusesQuery(undefined, { refetchOnMountOrArgChange: true });
  const used = shortcuts?.length ?? 0;
  return (
    <>
      <RowGroup title={t('home.status.shortcuts')}>
        {!shortcuts && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
        {shortcuts?.length === 0 && (
          <Text tone="quiet" style={styles.none}>
            {t('home.status.none')}
          </Text>
        )}
        {shortcuts?.map((shortcut) => (
          <Shortcut key={shortcut.id} shortcut={shortcut} onUse={onUse} />
        ))}
      </RowGroup>
      {!isPremium && used > 0 && (
        <Text variant="hint" tone="quiet" centered>
          {used > FREE_SAVED_STATUSES
            ? t('home.status.overAllowance')
            : t('home.status.allowance', { used, limit: FREE_SAVED_STATUSES })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  use: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md, paddingLeft: SPACE.lg },
  message: { flex: 1 },
  none: { padding: SPACE.lg },
});
