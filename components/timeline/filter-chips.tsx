import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { EventType } from '@/contract/records';

import { Chip } from '../ui/chip';

const FILTERS = ['tap', 'message', 'status', 'memory'] as const;

type Props = { value: EventType | undefined; onToggle: (type: EventType) => void };

export const FilterChips = memo(function FilterChips({ value, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="group"
      aria-label={t('timeline.filters.label')}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map((type) => (
        <Chip
          key={type}
          label={t(`timeline.filters.${type}`)}
          selected={type === value}
          onPress={() => onToggle(type)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.xs, paddingHorizontal: SPACE.lg },
});
