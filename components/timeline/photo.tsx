import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { SPACE, faintTint } from '@/constants/theme';
import { usePhoto } from '@/hooks/space/use-photo';
import { themedStyles, useColors } from '@/hooks/ui/use-theme';
import { PHOTO_GROUND } from '@/services/photos/photos';

import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** Width over height. Between the bounds, which hold a phone's tallest photo, nothing is cropped. */
const SHAPE = { tallest: 9 / 16, usual: 4 / 3, widest: 2.5 };

/** So that a row which comes back into view has its height at once. */
const knownShapes = new Map<string, number>();

/** Never cached on disk: the image libraries' caches are not encrypted. */
export function PrivateImage({ label, ...image }: { label: string } & ImageProps): ReactElement {
  return <Image {...image} accessible accessibilityLabel={label} cachePolicy="none" />;
}

type ShapedProps = { uri: string; label: string; photoId?: string };

/** As wide as its place, and as high as its own shape asks. */
export function ShapedImage({ uri, label, photoId }: ShapedProps): ReactElement {
  const [shape, setShape] = useState(knownShapes.get(photoId ?? '') ?? SHAPE.usual);
  return (
    <PrivateImage
      label={label}
      source={uri}
      onLoad={({ source: { width, height } }) => {
        const bounded = Math.min(Math.max(width / height, SHAPE.tallest), SHAPE.widest);
        if (photoId) knownShapes.set(photoId, bounded);
        setShape(bounded);
      }}
      style={{ width: '100%', aspectRatio: shape, backgroundColor: PHOTO_GROUND }}
    />
  );
}

/** In the place of a photo that has not come. */
export function AwaitedPhoto({ failed, retry }: { failed: boolean; retry: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={useStyles().awaited}>
      {failed ? (
        <>
          <Text variant="hint" tone="quiet" centered>
            {t('timeline.memory.photoFailed')}
          </Text>
          <Button variant="plain" label={t('common.retry')} onPress={retry} />
        </>
      ) : (
        <ActivityIndicator aria-hidden color={colors.quiet} />
      )}
    </View>
  );
}

type ThumbnailProps = { photoId: string; label: string; open?: { label: string; onPress: () => void } };

export function Thumbnail({ photoId, label, open }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { uri, ...awaited } = usePhoto(photoId, 'thumbnail');
  if (!uri) {
    return (
      <View style={[styles.place, { aspectRatio: knownShapes.get(photoId) ?? SHAPE.usual }]}>
        <AwaitedPhoto {...awaited} />
      </View>
    );
  }
  const image = <ShapedImage uri={uri} label={label} photoId={photoId} />;
  if (!open) return image;
  return (
    <Touchable aria-label={open.label} onPress={open.onPress}>
      {image}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { width: '100%', backgroundColor: faintTint(colors.quiet) },
  awaited: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.sm },
}));
