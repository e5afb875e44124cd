import { messages } from '@presentation/i18n/messages';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { ScrollArea } from './scroll-area';

const ANIMATION_DURATION_MS = 220;

export interface SheetProps extends PropsWithChildren {
  readonly isVisible: boolean;
  readonly title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  readonly onClose: () => void;
  /** Called after the exit animation. iOS can navigate or present another modal only from here. */
  readonly onHidden?: () => void;
  /** Fixed below the scrolling content. */
  readonly footer?: ReactNode;
}

/** A bottom sheet, and the only user of react-native-modal. Its children mount each time it opens. */
export function Sheet({ isVisible, title, onClose, onHidden, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      isVisible={isVisible}
      // The library's own backdrop is an unlabelled control. A screen reader has the close button.
      customBackdrop={<Pressable aria-hidden accessible={false} onPress={onClose} style={styles.backdrop} />}
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropOpacity={0.55}
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      statusBarTranslucent
      useNativeDriver
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.gap }]}
      >
        <View aria-modal onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={messages.common.close} onPress={onClose} />
          </View>
          <ScrollArea isAboveFooter={Boolean(footer)} contentContainerStyle={styles.section}>
            {children}
          </ScrollArea>
          {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.page,
    // In the dark theme the dimmed page has almost the sheet's colour.
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  header: { flexDirection: 'row', padding: SPACING.small, paddingLeft: SPACING.gutter },
  title: { flex: 1, paddingVertical: SPACING.small },
  section: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
  footer: { paddingTop: SPACING.small },
}));
