import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE, tint } from '@/constants/theme';
import { useStoryDownload, type DownloadState } from '@/hooks/space/use-story-download';
import { themedStyles } from '@/hooks/ui/use-theme';
import { toProblem } from '@/services/api/problem';
import type { DownloadProgress } from '@/store/space/download-story';

import { Button } from '../ui/button';
import { ErrorText } from '../ui/error-text';
import { Row } from '../ui/row';
import { Text } from '../ui/text';

function Progress({ received, expected, onCancel }: DownloadProgress & { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The size is an estimate, so the bar is never full before the end.
  const percent = Math.min(99, Math.floor((received / expected) * 100));
  return (
    <View style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label={t('timeline.download.running')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.meter}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
        <Text variant="hint" tone="quiet">
          {t('timeline.download.progress', { percent, megabytes: (received / 1e6).toFixed(1) })}
        </Text>
      </View>
      <Button variant="plain" label={t('timeline.download.stop')} onPress={onCancel} />
    </View>
  );
}

function Status({ state, onCancel }: { state: DownloadState; onCancel: () => void }): ReactElement | null {
  const { t } = useTranslation();
  if (state.step === 'running') return <Progress {...state} onCancel={onCancel} />;
  if (state.step === 'failed') {
    const problem = toProblem(state.error);
    return <ErrorText message={problem.kind === 'refused' ? problem.message : t('timeline.download.failed')} />;
  }
  if (state.step === 'idle') return null;
  return (
    <Text role="status" variant="hint" tone="quiet">
      {t(`timeline.download.${state.step}`)}
    </Text>
  );
}

type Props = {
  /** A past space, in place of the current one. */
  coupleId?: string;
  variant?: 'button' | 'row';
  onBusyChange?: (busy: boolean) => void;
};

export function DownloadStory({ coupleId, variant = 'button', onBusyChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, start, cancel } = useStoryDownload(coupleId);
  const busy = state.step === 'running';
  useEffect(() => void onBusyChange?.(busy), [busy, onBusyChange]);
  const control = { icon: 'download-outline', label: t('timeline.download.title'), onPress: start } as const;
  return (
    <View>
      {variant === 'row' ? (
        <Row {...control} hint={t('timeline.download.hint')} trailing={false} />
      ) : (
        <Button {...control} variant="soft" busy={busy} />
      )}
      {state.step !== 'idle' && (
        <View style={styles[variant]}>
          <Status state={state} onCancel={cancel} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.xs },
  row: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  meter: { flex: 1, gap: SPACE.xs },
  track: { height: 6, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: tint(colors.blue) },
  fill: { height: '100%', backgroundColor: colors.blue },
}));
