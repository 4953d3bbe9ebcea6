import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { FormField, type FormFieldProps } from '@/components/ui/text-field';

export function PasswordField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormField
      {...props}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="quiet"
          label={shown ? t('account.signIn.hidePassword') : t('account.signIn.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
