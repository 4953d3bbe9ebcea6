import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { themedStyles } from '@/hooks/ui/use-theme';
import { ShowToastContext, useToast, type Toast } from '@/hooks/ui/use-toast';

import { KeyboardStickyView } from './keyboard';
import { Text } from './text';
import { Touchable } from './touchable';

const SHOWN_MS = { plain: 4000, withRetry: 12_000 };

const CurrentToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.retry ? SHOWN_MS.withRetry : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function ToastOutlet(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useContext(CurrentToastContext);
  const showToast = useToast();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(toast?.message, toast);
  if (!toast) return null;

  function retry(): void {
    showToast(null);
    toast?.retry?.();
  }

  return (
    <KeyboardStickyView pointerEvents="box-none" style={[styles.anchor, { bottom: bottom + SIZE.bar + SPACE.xl }]}>
      <View style={[styles.pill, !toast.retry && styles.inert]}>
        <Text role="alert" style={styles.message}>
          {toast.message}
        </Text>
        {toast.retry && (
          <Touchable onPress={retry} style={styles.retry}>
            <Text variant="label" style={styles.retryLabel}>
              {t('common.retry')}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center' },
  pill: {
    maxWidth: SIZE.panel,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  inert: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACE.md, color: colors.onToast },
  retry: { justifyContent: 'center' },
  retryLabel: { color: colors.toastAction },
}));
