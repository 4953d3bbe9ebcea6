import { Image, type ImageProps } from 'expo-image';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, faintTint } from '@/constants/theme';
import type { PhotoSize } from '@/contract/requests';
import { usePhotoSource, type PhotoRequest } from '@/hooks/space/use-photo-source';
import { themedStyles, useColors } from '@/hooks/ui/use-theme';
import type { PhotoOrigin } from '@/services/photos/photos';
import { selectOffline } from '@/store/space/connection';
import { useAppSelector } from '@/store/hooks';
import { selectPhotoAccess } from '@/store/account/session';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

type Shown = { label: string; fit: 'cover' | 'contain' };

/** Never cached on disk: the image libraries' caches are not encrypted. */
function PrivateImage({ label, fit, ...image }: Shown & ImageProps): ReactElement {
  return (
    <Image
      {...image}
      accessible
      accessibilityLabel={label}
      cachePolicy="memory"
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}

function FetchedImage({ request, ...shown }: Shown & { request: PhotoRequest }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const onError = useCallback(() => setState('failed'), []);
  const source = usePhotoSource(request, onError);
  if (state === 'failed') {
    return (
      <>
        <Icon name="cloud-offline-outline" size={24} tone="quiet" />
        <Text variant="hint" tone="quiet" centered>
          {t('timeline.memory.photoFailed')}
        </Text>
      </>
    );
  }
  return (
    <>
      {state === 'loading' && <ActivityIndicator aria-hidden color={colors.quiet} />}
      {source && <PrivateImage {...shown} source={source} onLoad={() => setState('shown')} onError={onError} />}
    </>
  );
}

function StoredImage({ id, size, ...shown }: Shown & { id: string; size: PhotoSize }): ReactElement | null {
  const access = useAppSelector(selectPhotoAccess);
  const offline = useAppSelector(selectOffline);
  // Starting afresh with each return of the connection loads what failed without it.
  const [connections, setConnections] = useState({ offline, count: 0 });
  if (connections.offline !== offline) setConnections({ offline, count: connections.count + (offline ? 0 : 1) });
  if (!access) return null;
  const uri = `${access.serverUrl}/photos/${id}?size=${size}`;
  return <FetchedImage key={`${connections.count} ${uri}`} {...shown} request={{ uri, headers: access.headers }} />;
}

type Props = Shown & { photo: PhotoOrigin; size: PhotoSize; style?: StyleProp<ViewStyle> };

export function Photo({ photo, size, style, ...shown }: Props): ReactElement {
  return (
    <View style={[useStyles().frame, style]}>
      {'id' in photo ? (
        <StoredImage {...shown} id={photo.id} size={size} />
      ) : (
        <PrivateImage {...shown} source={photo.dataUri} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: faintTint(colors.ink),
  },
}));
