import type { ToastMessage } from '@presentation/context/ui-adapters';
import { CARD_SHADOW, CONTROL_HEIGHT, RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { Touchable } from './touchable';

interface ToastCardProps {
  readonly message: ToastMessage;
  readonly onDismiss: () => void;
}

export function ToastCard({ message: { text, action }, onDismiss }: ToastCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <AppText color="page" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="subheading" color="accentTint" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.gutter,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    boxShadow: CARD_SHADOW,
  },
  text: { flex: 1, padding: SPACING.gutter },
  action: { minHeight: CONTROL_HEIGHT, justifyContent: 'center', paddingHorizontal: SPACING.gutter },
  actionLabel: { textDecorationLine: 'underline' },
}));
