import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Intro, Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { restoreSession } from '@/store/account/account';
import { useAppDispatch } from '@/store/hooks';
import { loadNotes } from '@/store/privacy/notes';

export function StorageBlockedScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function retry(): void {
    void dispatch(loadNotes());
    void dispatch(restoreSession());
  }

  return (
    <Screen>
      <Panel>
        <Intro icon="lock-closed" title={t('account.blocked.title')} message={t('account.blocked.message')} />
        <Button label={t('account.blocked.retry')} onPress={retry} />
      </Panel>
    </Screen>
  );
}
