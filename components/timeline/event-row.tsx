import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TAP_KIND_LOOK, type IconName } from '@/constants/icons';
import { SPACE, type Tone } from '@/constants/theme';
import { dayOf } from '@/contract/days';
import type { Memory, TimelineEvent } from '@/contract/records';
import { formatInstant } from '@/hooks/time/use-dates';

import { IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon';
import { Text } from '../ui/text';
import { MemoryPhoto } from './memory-photo';

type Look = { icon: IconName; tone: Tone; text: string };

function lookOf(event: TimelineEvent, t: TFunction): Look {
  switch (event.type) {
    case 'tap':
      return { ...TAP_KIND_LOOK[event.tap.kind], text: t(`common.tapKinds.${event.tap.kind}`) };
    case 'message':
      return { icon: 'chatbubble', tone: 'blue', text: event.message.text };
    case 'status':
      return { icon: 'happy', tone: 'green', text: `${event.status.emoji} ${event.status.message}`.trim() };
    case 'memory':
      return { icon: 'image', tone: 'violet', text: event.memory.title };
    case 'milestone': {
      const { kind, value } = event.milestone;
      return { icon: 'trophy', tone: 'amber', text: t(`common.milestones.${kind}`, { count: value }) };
    }
  }
}

/** A memory stands on the date that it is about, so its time is when it was added. */
function timeOf(event: TimelineEvent, timeZone: string, t: TFunction): string {
  if (event.type !== 'memory') return formatInstant(event.at, 'time', timeZone);
  const { createdAt, date } = event.memory;
  const time = formatInstant(createdAt, 'time', timeZone);
  if (dayOf(Date.parse(createdAt), timeZone) === date) return time;
  return t('timeline.memory.added', { date: formatInstant(createdAt, 'shortDate', timeZone), time });
}

type Props = {
  event: TimelineEvent;
  author: string;
  timeZone: string;
  /** Given only where the viewer may edit. */
  onEdit?: (memory: Memory) => void;
};

export const EventRow = memo(function EventRow({ event, author, timeZone, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, text } = lookOf(event, t);
  const memory = event.type === 'memory' ? event.memory : undefined;
  const typed = event.type === 'message' || event.type === 'status';
  return (
    <Card testID="timeline-entry" style={styles.card}>
      <View style={styles.top}>
        <View accessible role="img" aria-label={t(`timeline.types.${event.type}`)}>
          <IconTile name={icon} tone={tone} />
        </View>
        <View style={styles.words}>
          <Text variant={typed ? 'body' : 'label'}>{text}</Text>
          <Text variant="hint" tone="quiet">
            {t('timeline.byline', { author, time: timeOf(event, timeZone, t) })}
          </Text>
        </View>
        {memory && onEdit && (
          <IconButton
            icon="create-outline"
            tone="blue"
            label={t('timeline.memory.edit', { title: memory.title })}
            onPress={() => onEdit(memory)}
          />
        )}
      </View>
      {memory?.note ? <Text>{memory.note}</Text> : null}
      {memory?.photoId && <MemoryPhoto photoId={memory.photoId} title={memory.title} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm, padding: SPACE.md },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  words: { flex: 1 },
});
