import { messages } from '@presentation/i18n/messages';
import { CARD_SHADOW, CONTROL_HEIGHT, RADIUS, SPACING } from '@presentation/theme/measures';
import { FONT_FAMILIES, TEXT_STYLES } from '@presentation/theme/typography';
import { createStylesHook, useColors } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly icon?: IconName;
}

export function SearchField({ label, icon = 'search', ...props }: SearchFieldProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name={icon} color="mutedText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedText}
        cursorColor={colors.accent}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon="close-circle" label={messages.common.clear} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.small,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.lead.fontSize,
  },
}));
