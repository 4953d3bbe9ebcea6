import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignInNotice } from '@/components/account/sign-in-notice';
import { MyCode } from '@/components/pairing/my-code';
import { PastSpaces } from '@/components/pairing/past-spaces';
import { DayEnds } from '@/components/streak/day-ends';
import { Button, IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Intro, Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { CODE_INPUT_STYLE, FormField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/theme';
import { joinSchema } from '@/contract/requests';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { useSubmit } from '@/hooks/forms/use-submit';
import { useJoinMutation } from '@/store/account/account-api';
import { useAppSelector } from '@/store/hooks';
import { selectSocketBlocked } from '@/store/space/connection';

const TABS = ['mine', 'theirs'] as const;

export function PairingScreen({ invitedCode }: { invitedCode?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const short = useIsShort();
  const socketBlocked = useAppSelector(selectSocketBlocked);
  const [tab, setTab] = useState<(typeof TABS)[number]>(invitedCode ? 'theirs' : 'mine');
  const [join, { isLoading }] = useJoinMutation();
  const form = useForm({ resolver: zodResolver(joinSchema), defaultValues: { code: invitedCode ?? '' } });
  const submit = useSubmit(form, 'code', (values) => join(values).unwrap());
  return (
    <Screen
      title={t('pairing.title')}
      action={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('UnpairedSettings')}
        />
      }
    >
      <SignInNotice />
      {socketBlocked && <Notice icon="cloud-offline" tone="violet" message={t('pairing.socketBlocked')} />}
      <Panel below={<PastSpaces />}>
        {!short && <Intro icon="heart" tone="rose" title={t('pairing.heading')} />}
        <Segments options={TABS.map((id) => ({ id, label: t(`pairing.tabs.${id}`) }))} value={tab} onChange={setTab} />
        <View style={[styles.tab, short && styles.tight]}>
          {tab === 'mine' ? (
            <MyCode />
          ) : (
            <>
              <Text tone="quiet" centered>
                {invitedCode ? t('pairing.theirs.invited') : t('pairing.theirs.message')}
              </Text>
              <FormField
                control={form.control}
                name="code"
                label={t('pairing.theirs.label')}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="go"
                onSubmitEditing={submit}
                style={CODE_INPUT_STYLE}
              />
              <Button label={t('pairing.theirs.join')} busy={isLoading} onPress={submit} />
            </>
          )}
        </View>
        <DayEnds joining={tab === 'theirs'} />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As tall as the taller tab, so that the centred card holds still when they switch.
  tab: { minHeight: 276, gap: SPACE.lg },
  tight: { minHeight: 264, gap: SPACE.md },
});
