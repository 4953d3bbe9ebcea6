import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE, SPACE, type Tone } from '@/constants/theme';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { themedStyles } from '@/hooks/ui/use-theme';
import { isPressMeantFor } from '@/services/device/double-tap';

import { Button } from './button';
import { Modal } from './modal';
import { useReducedMotion } from './motion';
import { Intro } from './panel';

type OverlayProps = { label: string; onDismiss: () => void; placement?: 'center' | 'flex-end'; children: ReactNode };

/** A card over the dimmed screen, shown for as long as it is rendered. Back, Escape or a touch outside dismisses it. */
export function Overlay({ label, onDismiss, placement = 'center', children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const short = useIsShort();
  const { top, bottom } = useSafeAreaInsets();

  function touchOutside(event: GestureResponderEvent): void {
    // A browser follows the lifting finger with a click, which would land on what the card covered.
    if (event.cancelable) event.preventDefault();
    if (isPressMeantFor(Overlay)) onDismiss();
  }

  return (
    <Modal label={label} transparent animationType={useReducedMotion() ? 'none' : 'fade'} onClose={onDismiss}>
      <View style={[styles.scrim, { justifyContent: placement, paddingTop: top, paddingBottom: bottom }]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={touchOutside}
        />
        <View style={styles.card} onAccessibilityEscape={onDismiss}>
          <ScrollView contentContainerStyle={[styles.content, short && styles.tight]}>{children}</ScrollView>
        </View>
      </View>
    </Modal>
  );
}

type DialogProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  confirm?: { label: string; onPress: () => void };
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
};

export function Dialog({
  icon,
  tone = 'blue',
  title,
  message,
  confirm,
  cancelLabel,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay label={title} onDismiss={onCancel}>
      <Intro icon={icon} tone={tone} title={title} message={message} />
      {children}
      <View style={styles.actions}>
        <Button
          variant="soft"
          tone="ink"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
          style={styles.action}
        />
        {confirm && <Button {...confirm} tone={tone} style={styles.action} />}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', paddingHorizontal: SPACE.lg, backgroundColor: colors.scrim },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.panel,
    marginVertical: SPACE.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.card,
  },
  content: { gap: SPACE.lg, padding: SPACE.xl },
  tight: { gap: SPACE.md, padding: SPACE.lg },
  // Side by side where both fit; stacked, the confirming one is on top.
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACE.sm },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
