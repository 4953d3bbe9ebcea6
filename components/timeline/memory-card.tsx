import { t } from 'i18next';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { Memory } from '@/contract/records';

import { IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { LinkedText } from './linked-text';
import { Thumbnail } from './photo';
import { PhotoViewer } from './photo-viewer';

type Props = {
  memory: Memory;
  editable: boolean;
  style: StyleProp<ViewStyle>;
  /** Its author and time. */
  children: ReactNode;
};

export function MemoryCard({ memory, editable, style, children }: Props): ReactElement {
  const { id, title, note, date, photoId } = memory;
  const navigation = useNavigation();
  const [viewing, setViewing] = useState(false);
  return (
    <Card style={[styles.card, style]}>
      {photoId && (
        <Thumbnail
          photoId={photoId}
          label={t('timeline.memory.photo', { title })}
          open={{ label: t('timeline.memory.openPhoto', { title }), onPress: () => setViewing(true) }}
        />
      )}
      <View style={styles.caption}>
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          {note !== '' && (
            <Text>
              <LinkedText>{note}</LinkedText>
            </Text>
          )}
          {children}
        </View>
        {editable && (
          <IconButton
            icon="create-outline"
            tone="blue"
            label={t('timeline.memory.edit', { title })}
            onPress={() => navigation.navigate('MemoryEditor', { memoryId: id })}
            style={styles.edit}
          />
        )}
      </View>
      {viewing && photoId && (
        <PhotoViewer photoId={photoId} title={title} date={date} onClose={() => setViewing(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '80%', gap: 0, padding: 0, overflow: 'hidden' },
  caption: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, gap: SPACE.xs, padding: SPACE.md },
  edit: { marginLeft: -SPACE.md },
});
