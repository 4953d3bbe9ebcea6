import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { reportError } from '@/services/crash-reports';
import { isPhotoAccessDenied, pickPhoto, type PhotoOrigin } from '@/services/photos/photos';

import { ShapedImage, Thumbnail } from '../timeline/photo';
import { Button } from '../ui/button';
import { ErrorText } from '../ui/error-text';
import { Text } from '../ui/text';

type Props = {
  value: PhotoOrigin | null;
  /** A photo is being chosen or compressed. */
  picking: boolean;
  onPickingChange: (picking: boolean) => void;
  onChange: (photo: PhotoOrigin | null) => void;
};

export function PhotoField({ value, picking, onPickingChange, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [denied, setDenied] = useState(false);
  const [unreadable, setUnreadable] = useState(false);
  useEffect(() => void isPhotoAccessDenied().then(setDenied, reportError), []);

  function pick(): void {
    setUnreadable(false);
    onPickingChange(true);
    void pickPhoto()
      .then(
        (dataUri) => dataUri && onChange({ dataUri }),
        () => setUnreadable(true),
      )
      .finally(() => onPickingChange(false));
  }

  if (denied && !value) return null;
  return (
    <View style={styles.field}>
      <Text variant="label">{t('editors.memory.photo')}</Text>
      {value && (
        <View style={styles.preview}>
          {'id' in value ? (
            <Thumbnail photoId={value.id} label={t('editors.memory.chosenPhoto')} />
          ) : (
            <ShapedImage uri={value.dataUri} label={t('editors.memory.chosenPhoto')} />
          )}
        </View>
      )}
      <View style={styles.actions}>
        {!denied && (
          <Button
            variant="soft"
            icon={value ? undefined : 'image-outline'}
            label={t(value ? 'editors.memory.changePhoto' : 'editors.memory.addPhoto')}
            busy={picking}
            onPress={pick}
            style={styles.action}
          />
        )}
        {value && (
          <Button
            variant="soft"
            tone="ink"
            label={t('editors.memory.removePhoto')}
            onPress={() => onChange(null)}
            style={styles.action}
          />
        )}
      </View>
      <ErrorText message={unreadable ? t('editors.memory.unreadablePhoto') : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  preview: { width: '60%', alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.tile },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
