import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { profileSchema, type Profile } from '@/contract/requests';
import { useUpdateMeMutation } from '@/store/account/account-api';

import { useSubmit } from './use-submit';

type ProfileForm = { form: UseFormReturn<Profile>; submit: () => void; saving: boolean; saved: boolean };

export function useProfileForm(defaultValues: Profile): ProfileForm {
  const [updateMe, { isLoading, isSuccess }] = useUpdateMeMutation();
  const form = useForm<Profile>({ resolver: zodResolver(profileSchema), defaultValues });
  const submit = useSubmit(form, 'displayName', (profile) => updateMe(profile).unwrap());
  return { form, submit, saving: isLoading, saved: isSuccess };
}
