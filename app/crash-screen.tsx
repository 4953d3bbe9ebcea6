import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Intro, Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { restartApp } from '@/services/installed-app/worker';
import { hideSplash } from '@/services/splash/splash';

/** In place of screens that could not be drawn. The store lives on, so the outbox and alerts do too. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => void hideSplash(), []);
  return (
    <Screen>
      <Panel>
        <Intro icon="bandage" title={t('alerts.crash.title')} message={t('alerts.crash.message')} />
        <Button label={t('alerts.crash.reopen')} onPress={restartApp ?? resetErrorBoundary} />
      </Panel>
    </Screen>
  );
}
