import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '@/components/ui/button';
import { Intro, Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { FormField } from '@/components/ui/text-field';
import { useSubmit } from '@/hooks/forms/use-submit';
import { serverAddressSchema } from '@/services/api/server-address';
import { useChooseServerMutation } from '@/store/account/account-api';
import { keepInvitation } from '@/store/account/invitation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectServerUrl } from '@/store/account/session';

import type { ScreenProps } from '../routes';

const schema = z.object({ address: serverAddressSchema });

export function ServerAddressScreen({ navigation }: ScreenProps<'ServerAddress'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [chooseServer, { isLoading }] = useChooseServerMutation();
  const current = useAppSelector(selectServerUrl);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { address: current ?? '' } });
  const submit = useSubmit(form, 'address', async ({ address }) => {
    await chooseServer(address).unwrap();
    await dispatch(keepInvitation(form.getValues('address')));
    navigation.popTo('SignIn');
  });
  return (
    <Screen>
      <Panel below={<Button variant="plain" label={t('common.back')} onPress={navigation.goBack} />}>
        <Intro icon="server" title={t('account.server.title')} message={t('account.server.message')} />
        <FormField
          control={form.control}
          name="address"
          label={t('account.server.label')}
          placeholder={t('account.server.placeholder')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <Button label={t('common.continue')} busy={isLoading} onPress={submit} />
      </Panel>
    </Screen>
  );
}
