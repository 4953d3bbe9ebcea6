import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Photo } from './photo';
import { IconButton } from '../ui/button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

type Props = { photoId: string; title: string };

function PhotoViewer({ photoId, title, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal aria-label={title} statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]} onAccessibilityEscape={onClose}>
        <View style={styles.bar}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        </View>
        <Photo
          photo={{ id: photoId }}
          size="full"
          fit="contain"
          label={t('timeline.memory.photo', { title })}
          style={styles.whole}
        />
      </View>
    </Modal>
  );
}

/** The list's cropped thumbnail, which opens the whole photo. */
export function MemoryPhoto({ photoId, title }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('timeline.memory.openPhoto', { title })} onPress={() => setOpen(true)}>
        <Photo
          photo={{ id: photoId }}
          size="thumbnail"
          fit="cover"
          label={t('timeline.memory.photo', { title })}
          style={styles.thumbnail}
        />
      </Touchable>
      {open && <PhotoViewer photoId={photoId} title={title} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  thumbnail: { aspectRatio: 3 / 2 },
  viewer: { flex: 1, backgroundColor: colors.page },
  bar: { minHeight: SIZE.bar, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm },
  title: { flex: 1 },
  whole: { flex: 1, borderRadius: 0, backgroundColor: 'transparent' },
}));
