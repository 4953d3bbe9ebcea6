import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnloadGuard } from '@/hooks/forms/use-unload-guard';

import { Dialog } from './dialog';
import { Screen, type ScreenFrameProps } from './screen';

type Props = ScreenFrameProps & {
  /** Something is typed and unsaved, so leaving asks first. */
  dirty: boolean;
  /** Saved: the screen closes itself without asking. */
  done: boolean;
};

export function EditorScreen({ dirty, done, leave = 'close', children, ...frame }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty && !done, ({ data }) => setHeldAction(data.action));
  useUnloadGuard(dirty && !done);
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  return (
    <Screen {...frame} leave={leave}>
      {children}
      {heldAction && (
        <Dialog
          icon="trash-outline"
          tone="danger"
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirm={{ label: t('common.discard.confirm'), onPress: () => navigation.dispatch(heldAction) }}
          cancelLabel={t('common.discard.cancel')}
          onCancel={() => setHeldAction(null)}
        />
      )}
    </Screen>
  );
}
