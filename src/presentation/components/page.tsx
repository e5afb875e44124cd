import { SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollArea } from './scroll-area';

interface PageProps extends PropsWithChildren {
  /** Fixed above the content. */
  readonly header?: ReactNode;
  /** Fixed below the content and above the keyboard: the screen's main actions. */
  readonly footer?: ReactNode;
  /** `false` for content that scrolls itself. It then gets no gutter. */
  readonly isScrollable?: boolean;
}

/** The frame of every screen: background, safe areas, keyboard avoidance and scrolling. */
export function Page({ header, footer, isScrollable = true, children }: PageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need the padding.
    // The keyboard covers the bottom inset, which the offset takes back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.page}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {header}
        {isScrollable ? (
          <ScrollArea isAboveFooter={Boolean(footer)} contentContainerStyle={styles.content}>
            {children}
          </ScrollArea>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.gap,
  },
  footer: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
}));
