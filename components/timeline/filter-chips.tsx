import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { EventType } from '@/contract/records';

import { Chip } from '../ui/chip';

const FILTERS = ['tap', 'message', 'status', 'memory'] as const;

type Props = { value: EventType | undefined; onChange: (type: EventType | undefined) => void };

export function FilterChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('timeline.filters.label')} style={styles.chips}>
      {FILTERS.map((type) => (
        <Chip
          key={type}
          label={t(`timeline.filters.${type}`)}
          selected={type === value}
          onPress={() => onChange(type === value ? undefined : type)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs } });
