import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmojiGrid } from '@/components/ui/emoji-grid';
import { FormField } from '@/components/ui/text-field';
import { MAX_LENGTH } from '@/contract/limits';
import type { Profile } from '@/contract/requests';

import { TimeZoneField } from './time-zone-field';

const AVATARS = ['🦊', '🐻', '🐰', '🐱', '🐼', '🐧', '🌻', '🌷', '🌙', '⭐', '🍓', '🌊'];

export function ProfileFields({ control }: { control: Control<Profile> }): ReactElement {
  const { t } = useTranslation();
  const avatar = useController({ control, name: 'avatarEmoji' }).field;
  const zone = useController({ control, name: 'timeZone' });
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label={t('account.profile.name')}
        max={MAX_LENGTH.displayName}
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <View>
        <EmojiGrid
          label={t('account.profile.avatar')}
          emojis={AVATARS}
          value={avatar.value}
          onChange={avatar.onChange}
        />
        {avatar.value && (
          <Button variant="plain" label={t('account.profile.noAvatar')} onPress={() => avatar.onChange(null)} />
        )}
      </View>
      <TimeZoneField value={zone.field.value} error={zone.fieldState.error?.message} onChange={zone.field.onChange} />
    </>
  );
}
