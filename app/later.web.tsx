import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { UNREACHABLE } from '@/services/api/problem';

import { fetchLaterScreens, laterScreens, type LaterScreens } from './fetch-later-screens';

/** Not React.lazy, which holds a spinner for 300 ms even when the screens are already here, and never tries twice. */
export function later(name: keyof LaterScreens): ComponentType {
  return function LaterScreen(props): ReactElement {
    const [screens, setScreens] = useState(laterScreens);
    const [failed, setFailed] = useState(false);

    useEffect(() => {
      if (!screens && !failed) fetchLaterScreens().then(setScreens, () => setFailed(true));
    }, [screens, failed]);

    const Fetched = screens?.[name] as ComponentType | undefined;
    if (Fetched) return <Fetched {...props} />;
    return (
      <Screen>{failed ? <ErrorState error={UNREACHABLE} onRetry={() => setFailed(false)} /> : <LoadingState />}</Screen>
    );
  };
}
