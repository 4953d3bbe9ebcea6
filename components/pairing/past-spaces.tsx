import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDates } from '@/hooks/time/use-dates';
import { useAppSelector } from '@/store/hooks';
import { selectPastCouples } from '@/store/account/session';

import { Row, RowGroup } from '../ui/row';

export function PastSpaces(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mediumDate } = useDates();
  const spaces = useAppSelector(selectPastCouples);
  if (spaces.length === 0) return null;
  return (
    <RowGroup title={t('pairing.past.title')}>
      {spaces.map(({ id, partnerName, deleteAt }) => (
        <Row
          key={id}
          icon="archive"
          tone="quiet"
          label={partnerName ?? t('common.formerPartner')}
          hint={t('pairing.past.hint', { date: mediumDate(deleteAt) })}
          onPress={() => navigation.navigate('PastSpace', { coupleId: id })}
        />
      ))}
    </RowGroup>
  );
}
