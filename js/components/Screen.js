import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, radii, spacing, useTheme} from '../theme';
import {FieldScrollingContext, useFieldScrolling} from './useFieldScrolling';

function FocusedStatusBar({isOnDarkBackground}) {
  return useIsFocused() ? <StatusBar barStyle={isOnDarkBackground ? 'light-content' : 'dark-content'} /> : null;
}

function ScrollingContent({hero, refreshControl, contentStyle, children}) {
  const styles = useStyles();
  const {scroller, contentRef, scrollViewProps} = useFieldScrolling();
  return (
    <FieldScrollingContext.Provider value={scroller}>
      <ScrollView
        // A hardware keyboard must be able to scroll content that has no control in it.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.growing}
        {...scrollViewProps}>
        <View ref={contentRef} collapsable={false} style={styles.growing}>
          {hero && (
            <View style={styles.hero}>
              <View style={styles.heroOverscroll} />
              {hero}
            </View>
          )}
          <View style={[styles.content, hero && styles.contentBelowHero, contentStyle]}>{children}</View>
        </View>
      </ScrollView>
    </FieldScrollingContext.Provider>
  );
}

/**
 * The frame of every screen: safe areas, status bar and keyboard avoidance.
 *
 * - `header` stays at the top, and `footer` at the bottom, above the keyboard.
 * - `hero` is a dark panel that scrolls with the content; the status bar and `header` then share its colour.
 * - `background` is a colour token: "background" behind cards, "surface" for forms, "hero" for dark screens.
 * - With `isScrollable` false, `children` fill the screen without padding, for a list or a viewer.
 */
export function Screen({
  header,
  hero,
  footer,
  background = 'background',
  isScrollable = true,
  refreshControl,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(NavigationContext)?.getState().type === 'tab';
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const topColor = hero ? 'hero' : background;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.filling, {backgroundColor: colors[background]}]}>
      <FocusedStatusBar isOnDarkBackground={isDark || topColor === 'hero'} />
      <View style={{paddingTop: insets.top, backgroundColor: colors[topColor]}}>{header}</View>
      {isScrollable ? (
        <ScrollingContent
          hero={hero}
          refreshControl={refreshControl}
          contentStyle={[{paddingBottom: spacing.lg + (footer ? 0 : bottomInset)}, contentStyle]}>
          {children}
        </ScrollingContent>
      ) : (
        <View style={[styles.filling, contentStyle]}>{children}</View>
      )}
      {footer && <View style={[styles.footer, {paddingBottom: spacing.md + bottomInset}]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  filling: {flex: 1},
  growing: {flexGrow: 1},
  content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
  contentBelowHero: {paddingTop: spacing.lg},
  hero: {
    paddingHorizontal: 20,
    paddingBottom: 20,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.hero,
  },
  // Fills the gap that opens above the hero when iOS bounces the scroll view.
  heroOverscroll: {position: 'absolute', top: -1000, left: 0, right: 0, height: 1000, backgroundColor: colors.hero},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
