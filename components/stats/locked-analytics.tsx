import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Intro } from '../ui/panel';

export function LockedAnalytics(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Intro icon="lock-closed" tone="violet" title={t('stats.locked.title')} message={t('stats.locked.body')} />
      <Button label={t('stats.locked.action')} onPress={() => navigation.navigate('Premium')} />
    </Card>
  );
}
