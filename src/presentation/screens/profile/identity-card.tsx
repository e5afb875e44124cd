import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { IconButton } from '@presentation/components/icon-button';
import { Sheet } from '@presentation/components/sheet';
import { SkeletonList } from '@presentation/components/skeleton-list';
import { SubmitButton } from '@presentation/components/submit-button';
import { TextField } from '@presentation/components/text-field';
import { useAppScope, useUserScope } from '@presentation/context/app-context';
import { useDisplayNameForm } from '@presentation/hooks/use-display-name-form';
import { useIsNarrowScreen } from '@presentation/hooks/use-is-narrow-screen';
import { useToast } from '@presentation/hooks/use-toast';
import { messages } from '@presentation/i18n/messages';
import { RADIUS } from '@presentation/theme/measures';
import { TEXT_STYLES } from '@presentation/theme/typography';
import { createStylesHook } from '@presentation/theme/use-colors';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

const AVATAR_SIZE = 56;

export function IdentityCard(): ReactNode {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const { showToast } = useToast();
  const displayName = useStore(useUserScope().profile, (state) => state.profile?.displayName ?? '');
  const address = useStore(useAppScope().auth, (state) => state.address);
  const [isEditing, setIsEditing] = useState(false);
  const [initial] = displayName.toUpperCase();
  const texts = messages.auth.profile;
  const form = useDisplayNameForm(displayName, () => {
    setIsEditing(false);
    showToast(texts.nameSaved);
  });

  return (
    <Card style={styles.card}>
      {!isNarrowScreen && (
        <View aria-hidden style={styles.avatar}>
          <AppText variant="heading" color="accent">
            {initial}
          </AppText>
        </View>
      )}
      <View style={styles.texts}>
        {displayName === '' ? (
          <SkeletonList rowCount={1} rowHeight={TEXT_STYLES.subheading.lineHeight} />
        ) : (
          <AppText variant="subheading">{displayName}</AppText>
        )}
        {address !== null && (
          <AppText variant="caption" color="mutedText">
            {address}
          </AppText>
        )}
      </View>
      <IconButton icon="create-outline" label={texts.editName} onPress={() => setIsEditing(true)} />
      <Sheet
        isVisible={isEditing}
        title={texts.editName}
        onClose={() => setIsEditing(false)}
        footer={<SubmitButton label={messages.common.save} request={form.request} onPress={form.submitName} />}
      >
        <TextField {...form.fieldProps} />
      </Sheet>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1 },
}));
