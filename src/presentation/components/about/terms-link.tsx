import { AppText } from '@presentation/components/app-text';
import { Sheet } from '@presentation/components/sheet';
import { Touchable } from '@presentation/components/touchable';
import { useUiAdapters } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { MIN_TOUCH_SIZE } from '@presentation/theme/measures';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { ArticleCard } from './article-card';

/** Opens the rules and the privacy notice in a sheet, because sign-in after onboarding has no navigator. */
export function TermsLink(): ReactNode {
  const { contactEmail } = useUiAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const texts = messages.about;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable role="link" label={texts.termsPrefix + texts.termsLink} onPress={openSheet} style={styles.target}>
        <AppText variant="caption" color="mutedText">
          {texts.termsPrefix}
          <AppText variant="captionStrong" color="accent" style={styles.link}>
            {texts.termsLink}
          </AppText>
        </AppText>
      </Touchable>
      <Sheet isVisible={isOpen} title={texts.termsTitle} onClose={() => setIsOpen(false)}>
        <ArticleCard article={texts.rules} />
        <ArticleCard article={texts.privacy} />
        <AppText color="mutedText" isCentered selectable>
          {texts.formatContact(contactEmail)}
        </AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
