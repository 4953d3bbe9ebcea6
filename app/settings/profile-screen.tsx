import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/account/profile-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EditorScreen } from '@/components/ui/editor-screen';
import { useProfileForm } from '@/hooks/forms/use-profile-form';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/account/session';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const profile = {
    displayName: user?.displayName ?? '',
    avatarEmoji: user?.avatarEmoji ?? null,
    timeZone: user?.timeZone ?? '',
  };
  const { form, submit, saving, saved } = useProfileForm(profile, profile);
  const { isDirty } = useFormState({ control: form.control });
  return (
    <EditorScreen
      title={t('account.profile.title')}
      leave="back"
      dirty={isDirty}
      done={saved}
      footer={<Button label={t('common.save')} busy={saving} onPress={submit} />}
    >
      <Card>
        <ProfileFields control={form.control} />
      </Card>
    </EditorScreen>
  );
}
