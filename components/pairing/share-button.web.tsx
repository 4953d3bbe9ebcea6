import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { Button } from '@/components/ui/button';

import type { ShareButtonProps } from './share-button-props';

/** Shares the invitation as text. Many desktop browsers have no share sheet, and there it is copied. */
export function ShareButton({ text, onCopyInstead, style }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();

  function share(): void {
    Share.share({ message: text }).catch((error: Error) => {
      if (error.name !== 'AbortError') onCopyInstead();
    });
  }

  return <Button icon="share-outline" label={t('pairing.mine.share')} onPress={share} style={style} />;
}
