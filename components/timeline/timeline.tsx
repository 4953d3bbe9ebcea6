import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimelineView } from '@/hooks/space/use-timeline-view';
import { useProfileToday } from '@/hooks/time/use-days';
import { useAppSelector } from '@/store/hooks';
import { selectViewer } from '@/store/space/space';

import { MarkRead } from './mark-read';
import { TimelineList, type TimelineListProps } from './timeline-list';
import { isWanted } from './use-reveal';

type Props = Omit<TimelineListProps, 'view' | 'viewpoint'> & {
  /** Opens that space read-only, in place of the current one. */
  pastCoupleId?: string;
  partnerName: string;
};

/** Reads a space for the list, and marks what the list shows as read. */
export function Timeline({ pastCoupleId, partnerName, ...list }: Props): ReactElement {
  const viewer = useAppSelector(selectViewer);
  const today = useProfileToday();
  const viewpoint = useMemo(
    () => ({ ...viewer, partnerName, today, readOnly: !!pastCoupleId }),
    [viewer, partnerName, today, pastCoupleId],
  );
  const { view, phase } = useTimelineView(pastCoupleId, today);
  const showsNews = view.loaded && (!view.narrowed || view.entries.some((entry) => isWanted(entry, list.wanted)));
  return (
    <View style={phase === 'opening' ? styles.hidden : styles.filling}>
      {showsNews && phase === 'live' && !pastCoupleId && <MarkRead />}
      <TimelineList {...list} view={view} viewpoint={viewpoint} />
    </View>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 }, hidden: { display: 'none' } });
