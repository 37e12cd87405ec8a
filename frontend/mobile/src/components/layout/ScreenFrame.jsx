import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/config/theme';
import { StatusBanners } from './StatusBanners';
import { WatchStrip } from './WatchStrip';

/**
 * The ground of every screen: insets, banners, scrolling, and a `footer` that stays above the
 * keyboard. `topInset` is for a screen with no header; `savedAt` dates cached data.
 */
export function ScreenFrame({
  scroll = true,
  padded = true,
  topInset,
  savedAt,
  footer,
  scrollRef,
  scrollEnabled,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const headerHeight = useContext(HeaderHeightContext);
  const padding = padded && styles.padded;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: topInset ? insets.top : 0,
          paddingBottom: aboveTabs ? 0 : insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <KeyboardAvoidingView
        style={styles.fill}
        behavior="padding"
        keyboardVerticalOffset={topInset ? 0 : headerHeight}
      >
        <StatusBanners savedAt={savedAt} />
        <WatchStrip />
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            scrollEnabled={scrollEnabled}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.growing, padding]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, padding]}>{children}</View>
        )}
        {footer ? (
          <>
            <Divider />
            <View style={styles.footer}>{footer}</View>
          </>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  padded: { padding: SPACE.md, gap: SPACE.md },
  footer: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    gap: SPACE.sm,
  },
});
