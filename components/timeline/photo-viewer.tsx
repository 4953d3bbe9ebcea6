import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';
import type { Day } from '@/contract/days';
import { usePhoto } from '@/hooks/space/use-photo';
import { themedStyles } from '@/hooks/ui/use-theme';
import { savePhoto } from '@/services/saving/save-file';
import type { SaveOutcome } from '@/services/saving/saving';

import { BannerSlot } from '../arrivals/banner-slot';
import { IconButton } from '../ui/button';
import { Modal } from '../ui/modal';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { AwaitedPhoto, PrivateImage } from './photo';

type Props = { photoId: string; title: string; date: Day; onClose: () => void };

/** The thumbnail stands in while the whole photo loads, or can't. */
export function PhotoViewer({ photoId, title, date, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const whole = usePhoto(photoId, 'full');
  const thumbnail = usePhoto(photoId, 'thumbnail');
  const uri = whole.uri ?? thumbnail.uri;
  const [saving, setSaving] = useState<SaveOutcome | 'running' | 'failed'>();

  function save(): void {
    if (!whole.uri || saving === 'running') return;
    setSaving('running');
    savePhoto(whole.uri, `memory-${date}.jpg`).then(setSaving, () => setSaving('failed'));
  }

  return (
    <Modal label={title} onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]} onAccessibilityEscape={onClose}>
        <View style={styles.bar}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <BannerSlot onOpen={onClose}>
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
          </BannerSlot>
          <IconButton
            icon="download-outline"
            tone="blue"
            label={t('timeline.viewer.save')}
            disabled={!whole.uri}
            onPress={save}
          />
        </View>
        {uri ? (
          <PrivateImage
            label={t('timeline.memory.photo', { title })}
            source={uri}
            contentFit="contain"
            style={styles.photo}
          />
        ) : (
          <AwaitedPhoto {...whole} />
        )}
        <View style={styles.notices}>
          {uri && whole.failed && (
            <Notice
              tone="blue"
              icon="cloud-offline-outline"
              message={t('timeline.viewer.smallCopy')}
              action={{ label: t('common.retry'), onPress: whole.retry }}
            />
          )}
          {saving === 'saved' && <Notice tone="green" icon="checkmark" message={t('timeline.viewer.saved')} />}
          {saving === 'failed' && <Notice tone="danger" icon="alert-circle" message={t('timeline.viewer.notSaved')} />}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.page },
  bar: { minHeight: SIZE.bar, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm },
  photo: { flex: 1 },
  notices: { gap: SPACE.sm, padding: SPACE.lg },
}));
