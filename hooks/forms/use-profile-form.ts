import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { profileSchema, type Profile } from '@/contract/requests';
import { useUpdateMeMutation } from '@/store/account/account-api';

import { useSubmit } from './use-submit';

type ProfileForm = { form: UseFormReturn<Profile>; submit: () => void; saving: boolean; saved: boolean };

function changesTo(before: Partial<Profile> | undefined, after: Profile): Partial<Profile> {
  return Object.fromEntries(
    Object.entries(after).filter(([field, value]) => value !== before?.[field as keyof Profile]),
  );
}

/** Sends only what differs from `stored` as the form found it, so that it undoes no other device's edit. */
export function useProfileForm(defaultValues: Profile, stored?: Profile): ProfileForm {
  const [found] = useState(stored);
  const [updateMe, { isLoading, isSuccess }] = useUpdateMeMutation();
  const form = useForm<Profile>({ resolver: zodResolver(profileSchema), defaultValues });
  const submit = useSubmit(form, 'displayName', (profile) => updateMe(changesTo(found, profile)).unwrap());
  return { form, submit, saving: isLoading, saved: isSuccess };
}
