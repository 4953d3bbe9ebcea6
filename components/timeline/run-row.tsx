import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { TAP_KINDS } from '@/contract/records';
import { formatInstant } from '@/services/device/format-instant';
import { themedStyles } from '@/hooks/ui/use-theme';

import { KindGlyph } from '../kinds/kind-glyph';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import type { TapRun } from './rows';
import type { Viewpoint } from './viewpoint';

type Props = TapRun & { viewpoint: Viewpoint; onToggle: (run: Pick<TapRun, 'taps' | 'open'>) => void };

/** The list of taps is made anew whenever anything on the timeline changes. */
function isSame({ taps, ...before }: Props, after: Props): boolean {
  const sameTaps = taps.length === after.taps.length && taps.every((tap, index) => tap === after.taps[index]);
  return sameTaps && Object.entries(before).every(([name, value]) => after[name as keyof Props] === value);
}

export const RunRow = memo(function RunRow({ taps, open, cut, viewpoint, onToggle }: Props): ReactElement {
  const styles = useStyles();
  const mine = taps.filter(({ actorId }) => actorId === viewpoint.userId).length;
  const queued = taps.filter(({ pending }) => pending).length;
  const counted = (count: number): string => `${count}${cut ? '+' : ''}`;
  const shares = [
    { name: t('common.you'), count: mine },
    { name: viewpoint.partnerName, count: taps.length - mine },
  ]
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => t('timeline.run.share', { name, taps: counted(count) }))
    .join(' · ');
  const ends = new Set([taps.at(-1), taps[0]].map((tap) => tap && formatInstant(tap.at, 'time', viewpoint.timeZone)));
  const detail = queued > 0 ? t('timeline.run.queued', { queued }) : [...ends].join(' – ');
  const total = t('timeline.run.total', { taps: counted(taps.length) });
  return (
    <Touchable
      testID="timeline-run"
      aria-label={[total, shares, detail].join(', ')}
      aria-expanded={open}
      onPress={() => onToggle({ taps, open })}
      style={styles.run}
    >
      <View style={styles.words}>
        <View style={styles.line}>
          <View style={styles.kinds}>
            {TAP_KINDS.filter((kind) => taps.some(({ tap }) => tap.kind === kind)).map((kind) => (
              <KindGlyph key={kind} kind={kind} size={18} />
            ))}
          </View>
          <Text variant="label">{total}</Text>
        </View>
        <Text variant="caption" tone="quiet" centered>
          {`${shares} · ${detail}`}
        </Text>
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="blue" />
    </Touchable>
  );
}, isSame);

const useStyles = themedStyles((colors) => ({
  run: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginVertical: SPACE.xs,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  words: { flexShrink: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: SPACE.sm },
  kinds: { flexDirection: 'row', gap: SPACE.xs },
}));
