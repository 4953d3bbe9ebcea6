import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { themedStyles } from '@/hooks/ui/use-theme';
import { useAppSelector } from '@/store/hooks';
import { selectLocked } from '@/store/privacy/lock';

import { IconDisc } from '../ui/icon';

/**
 * Hides its children from eyes, fingers and screen readers while the app is locked, and shows `face` instead.
 * They stay mounted, so that nothing typed or picked is lost.
 */
export function LockCover({ face, children }: { face?: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const locked = useAppSelector(selectLocked);
  return (
    <>
      <View collapsable={false} aria-hidden={locked} style={[styles.content, locked && styles.hidden]}>
        {children}
      </View>
      {locked && (
        <View style={StyleSheet.absoluteFill}>
          {face || (
            <View style={styles.blank}>
              <IconDisc name="lock-closed" tone="rose" />
            </View>
          )}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { flex: 1 },
  // In a browser, `visibility` also keeps it from the Tab key and from Find.
  hidden: { opacity: 0, pointerEvents: 'none', ...Platform.select({ web: { visibility: 'hidden' } as object }) },
  blank: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
