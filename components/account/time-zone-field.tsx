import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Icon } from '@/components/ui/icon';
import { Modal } from '@/components/ui/modal';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';
import { zoneCity, zoneLabel } from '@/services/device/time-zones';
import { searchZones } from '@/services/device/zone-search';

type PickerProps = { value: string; onClose: (zone: string) => void };

function ZonePicker({ value, onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const title = t('account.profile.timeZone');
  const keep = (): void => onClose(value);
  return (
    <Modal label={title} onClose={keep}>
      <Screen
        title={title}
        scroll={false}
        action={<IconButton icon="close" label={t('common.close')} onPress={keep} />}
      >
        <View style={styles.search}>
          <TextField
            label={t('account.profile.search')}
            value={query}
            onChangeText={setQuery}
            autoFocus
            autoCorrect={false}
          />
        </View>
        <FlatList
          data={searchZones(query)}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          ListEmptyComponent={<EmptyState icon="earth" tone="blue" message={t('account.profile.noZone')} />}
          renderItem={({ item }) => (
            <Row
              label={zoneCity(item.id)}
              hint={[item.country, item.cities.slice(1).join(', ')].filter(Boolean).join(' · ') || undefined}
              trailing={item.group.includes(value) && <Icon name="checkmark" tone="blue" />}
              onPress={() => onClose(item.id)}
            />
          )}
        />
      </Screen>
    </Modal>
  );
}

type Props = { value: string; error?: string; onChange: (zone: string) => void };

export function TimeZoneField({ value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const zone = zoneLabel(value);

  function finish(chosen: string): void {
    setPicking(false);
    onChange(chosen);
  }

  return (
    <View style={styles.field}>
      <Text variant="label">{t('account.profile.timeZone')}</Text>
      <Touchable
        aria-label={t('account.profile.changeZone', { zone })}
        onPress={() => setPicking(true)}
        style={styles.box}
      >
        <Icon name="earth" tone="blue" />
        <Text variant="input" style={styles.zone}>
          {zone}
        </Text>
        <Icon name="chevron-down" size={18} tone="quiet" />
      </Touchable>
      <ErrorText message={error} />
      <Text variant="hint" tone="quiet">
        {t('account.profile.zoneHint')}
      </Text>
      {picking && <ZonePicker value={value} onClose={finish} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: SPACE.sm },
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  zone: { flex: 1 },
  search: { padding: SPACE.lg, paddingBottom: SPACE.sm },
}));
