import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { Device } from '@/contract/replies';
import { useDates } from '@/hooks/time/use-dates';
import { useRelativeDates } from '@/hooks/time/use-relative-dates';
import { useAttempt } from '@/hooks/forms/use-problem';
import { useDevicesQuery, useSignOutDeviceMutation, useSignOutOthersMutation } from '@/store/account/account-api';
import { selectUser } from '@/store/account/session';
import { useAppSelector } from '@/store/hooks';

function DeviceRow({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const { mediumDate: date } = useDates();
  const { when } = useRelativeDates();
  const attempt = useAttempt();
  const [signOutDevice, { isLoading }] = useSignOutDeviceMutation();
  const name = device.name ?? t('settings.devices.unnamed');
  if (device.current)
    return <Row icon="checkmark-circle" tone="green" label={name} hint={t('settings.devices.current')} />;
  return (
    <Row
      icon="phone-portrait"
      label={name}
      hint={t('settings.devices.dates', { signedIn: when(device.signedInAt), lastUsed: date(device.lastUsedAt) })}
      trailing={
        <IconButton
          icon="log-out-outline"
          tone="danger"
          label={t('settings.devices.signOutOne', { name })}
          disabled={isLoading}
          onPress={() => attempt(() => signOutDevice(device.id).unwrap())}
        />
      }
    />
  );
}

/** So that nobody hides a visit by signing out again. */
function EndedSignIns({ devices }: { devices: Device[] }): ReactElement | null {
  const { t } = useTranslation();
  const { when } = useRelativeDates();
  const ended = useAppSelector(selectUser)?.signIns.filter(({ id }) => !devices.some((device) => device.id === id));
  if (!ended?.length) return null;
  return (
    <RowGroup title={t('settings.devices.ended')}>
      {ended.map(({ id, name, at }) => (
        <Row
          key={id}
          icon="log-out"
          tone="quiet"
          label={name ?? t('settings.devices.unnamed')}
          hint={t('settings.devices.signedIn', { signedIn: when(at) })}
        />
      ))}
    </RowGroup>
  );
}

function DeviceList({ devices }: { devices: Device[] }): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [signOutOthers, { isLoading }] = useSignOutOthersMutation();
  const currentFirst = [...devices].sort((one, other) => Number(other.current) - Number(one.current));
  return (
    <>
      <RowGroup>
        {currentFirst.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </RowGroup>
      {devices.length > 1 ? (
        <>
          <Text variant="hint" tone="quiet" centered>
            {t('settings.devices.advice')}
          </Text>
          <Button
            variant="soft"
            tone="danger"
            label={t('settings.devices.signOutOthers')}
            busy={isLoading}
            onPress={() => attempt(() => signOutOthers().unwrap())}
          />
        </>
      ) : (
        <Text tone="quiet" centered>
          {t('settings.devices.alone')}
        </Text>
      )}
      <EndedSignIns devices={devices} />
    </>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useDevicesQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen title={t('settings.devices.label')} leave="back">
      {error ? <ErrorState error={error} onRetry={refetch} /> : data ? <DeviceList devices={data} /> : <LoadingState />}
    </Screen>
  );
}
