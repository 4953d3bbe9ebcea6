import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffered } from '@/hooks/alerts/use-is-offered';
import { IOS_WEB_APP } from '@/services/device/this-device';
import { dismissOffer } from '@/store/alerts/notifications';
import { useAppDispatch } from '@/store/hooks';

import { Notice } from '../ui/notice';
import { Row } from '../ui/row';
import { BatterySteps } from './battery-steps';
import { HomeScreenSteps } from './home-screen-steps';

const GUIDES = {
  homeScreen: { icon: 'phone-portrait', Steps: HomeScreenSteps },
  battery: { icon: 'battery-half', Steps: BatterySteps },
} as const;

/** Something that only the user can set on their device: a notice or a row of Settings, which opens the steps. */
export function DeviceGuide({ name, as }: { name: keyof typeof GUIDES; as: 'notice' | 'row' }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const { icon, Steps } = GUIDES[name];
  const onPress = (): void => setOpen(true);
  return (
    <>
      {as === 'row' ? (
        <Row
          icon={icon}
          tone="green"
          label={t(`alerts.${name}.title`)}
          hint={t(`alerts.${name}.hint`)}
          onPress={onPress}
        />
      ) : (
        <Notice
          icon={icon}
          tone="blue"
          message={t(`alerts.${name}.offer`)}
          action={{ label: t(`alerts.${name}.how`), onPress }}
          onDismiss={() => dispatch(dismissOffer(name))}
        />
      )}
      {open && <Steps onClose={() => setOpen(false)} />}
    </>
  );
}

/** For before signing in: on an iPhone, a Home Screen app has its own storage, and so its own sign-in. */
export function HomeScreenNotice(): ReactElement | null {
  return useIsOffered('homeScreen') && IOS_WEB_APP === 'tab' ? <DeviceGuide name="homeScreen" as="notice" /> : null;
}
