import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';
import { selectPartner } from '@/store/account/session';

export function usePartnerName(): string {
  const { t } = useTranslation();
  return useAppSelector((state) => selectPartner(state)?.displayName) ?? t('common.yourPartner');
}
