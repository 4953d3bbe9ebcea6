import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useUnloadGuard } from '@/hooks/forms/use-unload-guard';

import { Button } from './button';
import { Dialog } from './dialog';
import { Screen, type ScreenFrameProps } from './screen';

/** iOS may freeze its stack when a dialog and the modal screen under it close together. */
export const DIALOG_CLOSING_MS = Platform.OS === 'ios' ? 400 : 0;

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
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const [leaving, setLeaving] = useState(false);

  usePreventRemove(dirty && !done, ({ data }) => setHeldAction(data.action));
  useUnloadGuard(dirty && !done && !onDiscard);
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);
  useEffect(() => {
    if (!leaving || !heldAction) return;
    const timer = setTimeout(() => navigation.dispatch(heldAction), DIALOG_CLOSING_MS);
    return () => clearTimeout(timer);
  }, [leaving, heldAction, navigation]);

  function discard(): void {
    onDiscard?.();
    setLeaving(true);
  }

  return (
    <Screen {...frame} leave={leave}>
      {children}
      {heldAction && !leaving && (
        <Dialog
          icon="trash-outline"
          tone="danger"
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirm={{ label: t('common.discard.confirm'), onPress: discard }}
          cancelLabel={t('common.discard.cancel')}
          onCancel={() => setHeldAction(null)}
        >
          {onDiscard && <Button variant="soft" label={t('common.discard.later')} onPress={() => setLeaving(true)} />}
        </Dialog>
      )}
    </Screen>
  );
}
