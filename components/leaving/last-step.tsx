import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import { SPACE } from '@/constants/theme';
import { typedWordSchema } from '@/contract/requests';
import { useSubmit } from '@/hooks/forms/use-submit';
import { themedStyles } from '@/hooks/ui/use-theme';

import { DownloadStory } from '../story/download-story';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { FormField } from '../ui/text-field';

type Props = {
  /** The spaces to offer for download. */
  spaces: { id: string; caption?: string }[];
  word: string;
  label: string;
  onConfirmed: () => Promise<unknown>;
};

/** The end of a way out: first the download, then a word to type, so that no slip of the thumb can do it. */
export function LastStep({ spaces, word, label, onConfirmed }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [downloading, setDownloading] = useState<Record<string, boolean>>({});
  const form = useForm({
    resolver: zodResolver(z.object({ typed: typedWordSchema(word) })),
    defaultValues: { typed: '' },
  });
  const { isSubmitting } = useFormState({ control: form.control });
  const submit = useSubmit(form, 'typed', onConfirmed);
  return (
    <>
      {spaces.length > 0 && (
        <View style={styles.keep}>
          <Text variant="hint" tone="quiet" centered>
            {t('leaving.keepFirst')}
          </Text>
          {spaces.map(({ id, caption }) => (
            <View key={id} style={styles.space}>
              {caption && <Text variant="label">{caption}</Text>}
              <DownloadStory
                coupleId={id}
                onBusyChange={(busy) => setDownloading((all) => (!!all[id] === busy ? all : { ...all, [id]: busy }))}
              />
            </View>
          ))}
        </View>
      )}
      <FormField
        control={form.control}
        name="typed"
        label={t('leaving.typeToConfirm', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        tone="danger"
        label={label}
        busy={isSubmitting}
        disabled={Object.values(downloading).includes(true)}
        onPress={submit}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  keep: {
    gap: SPACE.md,
    paddingVertical: SPACE.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  space: { gap: SPACE.sm },
}));
