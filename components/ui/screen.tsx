import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Header, type HeaderProps } from './header';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';

export type ScreenFrameProps = Partial<HeaderProps> & {
  children: ReactNode;
  /** False for a screen that brings its own list, which then fills the page without padding. */
  scroll?: boolean;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
};

/** The frame of every screen: safe areas, header, and a column that scrolls clear of the keyboard. */
export function Screen({
  title,
  leave,
  action,
  scroll = true,
  footer,
  contentStyle,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  return (
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {title !== undefined && <Header title={title} leave={leave} action={action} />}
      {scroll ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerHeight + SIZE.control}
          extraKeyboardSpace={-paddingBottom}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.padded, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.column, styles.filling, contentStyle]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: paddingBottom }}>
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)} style={styles.footerBar}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: SIZE.page, alignSelf: 'center' },
  padded: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
  filling: { flex: 1 },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.page },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
