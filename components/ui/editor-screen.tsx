import { useIsFocused, useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnloadGuard } from '@/hooks/forms/use-unload-guard';

import { Button } from './button';
import { Dialog } from './dialog';
import { Screen, type ScreenFrameProps } from './screen';

type Props = ScreenFrameProps & {
  /** Something is typed and unsaved, so leaving asks first. */
  dirty: boolean;
  /** Saved: the screen closes itself without asking. */
  done: boolean;
  /** Given by an editor that keeps a draft, to clear it. Leaving can then keep the draft too. */
  onDiscard?: () => void;
};

export function EditorScreen({ dirty, done, onDiscard, leave = 'close', children, ...frame }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty && !done, ({ data }) => setHeldAction(data.action));
  useUnloadGuard(dirty && !done && !onDiscard);
  // Going back closes whichever screen is on top, and a banner can open another during a slow save.
  useEffect(() => {
    if (done && focused) navigation.goBack();
  }, [done, focused, navigation]);

  function letGo(): void {
    setHeldAction(null);
    if (heldAction) navigation.dispatch(heldAction);
  }

  function discard(): void {
    onDiscard?.();
    letGo();
  }

  return (
    <Screen {...frame} leave={leave}>
      {children}
      {heldAction && (
        <Dialog
          icon="trash-outline"
          tone="danger"
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirm={{ label: t('common.discard.confirm'), onPress: discard }}
          cancelLabel={t('common.discard.cancel')}
          onCancel={() => setHeldAction(null)}
        >
          {onDiscard && <Button variant="soft" label={t('common.discard.later')} onPress={letGo} />}
        </Dialog>
      )}
    </Screen>
  );
}
