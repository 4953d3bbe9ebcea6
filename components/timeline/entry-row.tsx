import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, tint } from '@/constants/theme';
import { dayOf } from '@/contract/days';
import { formatInstant } from '@/services/device/format-instant';
import { formatDay } from '@/hooks/time/use-days';
import { themedStyles } from '@/hooks/ui/use-theme';
import type { Entry } from '@/services/sync/entry';

import { KindGlyph } from '../kinds/kind-glyph';
import { MessageBubble } from '../messages/message-bubble';
import { RefusedActions } from '../messages/refused-actions';
import { SendMark } from '../messages/send-mark';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { LinkedText } from './linked-text';
import { MemoryCard } from './memory-card';
import type { Viewpoint } from './viewpoint';

const TYPE_ICONS = {
  message: { name: 'chatbubble-outline', tone: 'quiet', size: 13 },
  status: { name: 'happy-outline', tone: 'quiet', size: 14 },
  memory: { name: 'image-outline', tone: 'quiet', size: 14 },
  milestone: { name: 'trophy', tone: 'amber', size: 18 },
} as const;

type Props = { entry: Entry; viewpoint: Viewpoint };

/** A memory stands on the date that it is about, so its time is when it was added. */
function timeOf(entry: Entry, { timeZone, today }: Viewpoint): string {
  if (entry.type !== 'memory') return formatInstant(entry.at, 'time', timeZone);
  const { createdAt, date } = entry.memory;
  const [addedOn, time] = [dayOf(Date.parse(createdAt), timeZone), formatInstant(createdAt, 'time', timeZone)];
  return addedOn === date ? time : t('timeline.memory.added', { date: formatDay(addedOn, 'shortDate', today), time });
}

function EntryBody({ entry, viewpoint }: Props): ReactElement {
  const styles = useStyles();
  const mine = entry.actorId === viewpoint.userId;
  const author = mine ? t('common.you') : viewpoint.partnerName;
  const { state, reason } = entry.pending ?? {};
  const mark = { state, reason, time: t('timeline.byline', { author, time: timeOf(entry, viewpoint) }) };
  const icon = (
    <View accessible role="img" aria-label={t(`timeline.types.${entry.type}`)}>
      {entry.type === 'tap' ? <KindGlyph kind={entry.tap.kind} /> : <Icon {...TYPE_ICONS[entry.type]} />}
    </View>
  );
  const side = mine ? styles.mine : styles.theirs;

  switch (entry.type) {
    case 'tap':
      return (
        <View style={[styles.pill, styles.tap, side]}>
          {icon}
          <Text variant="label">{t(`common.tapKinds.${entry.tap.kind}`)}</Text>
          <SendMark {...mark} />
        </View>
      );
    case 'message':
      return (
        <MessageBubble
          {...mark}
          icon={icon}
          mine={mine}
          author={author}
          text={<LinkedText>{entry.message.text}</LinkedText>}
        />
      );
    case 'status':
      return (
        <View style={[styles.pill, styles.status, side]}>
          <Text>{`${entry.status.emoji} ${entry.status.message}`.trim()}</Text>
          <SendMark {...mark} icon={icon} />
        </View>
      );
    case 'memory':
      return (
        <MemoryCard memory={entry.memory} editable={mine && !viewpoint.readOnly} style={side}>
          <SendMark {...mark} icon={icon} />
        </MemoryCard>
      );
    case 'milestone':
      return (
        <View style={styles.milestone}>
          {icon}
          <Text variant="label" tone="amber">
            {t(`common.milestones.${entry.milestone.kind}`, { count: entry.milestone.value })}
          </Text>
        </View>
      );
  }
}

export const EntryRow = memo(function EntryRow(props: Props): ReactElement {
  const { pending } = props.entry;
  return (
    <View testID="timeline-entry" style={useStyles().row}>
      <EntryBody {...props} />
      {pending?.state === 'refused' && <RefusedActions clientId={pending.clientId} />}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: SPACE.xs },
  mine: { alignSelf: 'flex-end' },
  theirs: { alignSelf: 'flex-start' },
  pill: {
    maxWidth: '88%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
  },
  tap: { borderRadius: RADIUS.panel, borderColor: colors.hairline, backgroundColor: colors.card },
  status: { borderRadius: RADIUS.card, borderColor: colors.outline, borderStyle: 'dashed' },
  milestone: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: tint(colors.amber),
    backgroundColor: colors.amberWash,
  },
}));
