import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { reportError } from '@/services/crash-reports';
import { isPhotoAccessDenied, pickPhoto, type PhotoOrigin } from '@/services/photos/photos';

import { Photo } from '../timeline/photo';
import { Button } from '../ui/button';
import { ErrorText } from '../ui/error-text';
import { Text } from '../ui/text';

type Props = {
  value: PhotoOrigin | null;
  /** The server's word on the photo. */
  error: string | undefined;
  /** A photo is being chosen or compressed. */
  picking: boolean;
  onPickingChange: (picking: boolean) => void;
  onChange: (photo: PhotoOrigin | null) => void;
};

export function PhotoField({ value, error, picking, onPickingChange, onChange }: Props): ReactElement | null {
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
        <Photo
          photo={value}
          size="thumbnail"
          fit="contain"
          label={t('editors.memory.chosenPhoto')}
          style={styles.preview}
        />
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
      <ErrorText message={unreadable ? t('editors.memory.unreadablePhoto') : error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  preview: { aspectRatio: 3 / 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
