import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Svg } from 'react-native-svg';

import { Button } from '@/components/ui/button';
import { Overlay } from '@/components/ui/dialog';
import { shareInvitationPicture } from '@/services/invitations/invitation-share';

import { InvitationPicture } from './invitation-picture';
import type { ShareButtonProps } from './share-button-props';

/** Phones share files only, so the invitation goes as a picture. It is shown first: Android exports only what it has drawn. */
export function ShareButton({ code, serverUrl, onCopyInstead, style }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const [preview, setPreview] = useState<'shown' | 'exporting' | null>(null);
  const picture = useRef<Svg>(null);
  const title = t('pairing.invitation.title');
  const close = (): void => setPreview(null);

  function share(): void {
    setPreview('exporting');
    picture.current?.toDataURL((base64) => {
      close();
      shareInvitationPicture(base64, title).catch(onCopyInstead);
    });
  }

  return (
    <>
      <Button icon="share-outline" label={t('pairing.mine.share')} onPress={() => setPreview('shown')} style={style} />
      {preview && (
        <Overlay label={title} onDismiss={close}>
          <InvitationPicture ref={picture} code={code} serverUrl={serverUrl} />
          <Button
            icon="share-outline"
            label={t('pairing.invitation.share')}
            busy={preview === 'exporting'}
            onPress={share}
          />
          <Button variant="plain" label={t('common.close')} onPress={close} />
        </Overlay>
      )}
    </>
  );
}
