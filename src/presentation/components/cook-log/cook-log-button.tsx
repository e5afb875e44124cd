import type { Dish } from '@domain/dishes/dish';
import type { MoodKey } from '@domain/dishes/mood';
import { Button, type ButtonVariant } from '@presentation/components/button';
import type { IconName } from '@presentation/components/icon';
import { SignedInOnly } from '@presentation/components/signed-in-only';
import { useRequireSignIn } from '@presentation/hooks/use-require-sign-in';
import { useState, type ReactNode } from 'react';
import { NewEntrySheet } from './new-entry-sheet';

interface CookLogButtonProps {
  readonly dish: Dish;
  /** The mood that the dish was chosen under, if any. */
  readonly mood: MoodKey | null;
  readonly label: string;
  readonly icon: IconName;
  readonly variant: ButtonVariant;
}

/** Opens the cook-log sheet. A guest signs in first. */
export function CookLogButton({ dish, mood, ...buttonProps }: CookLogButtonProps): ReactNode {
  const requireSignIn = useRequireSignIn('cookLog');
  // The sheet keeps the dish that it was opened for, even if the screen behind it moves on to another.
  const [sheetDish, setSheetDish] = useState<Dish | null>(null);
  return (
    <>
      <Button {...buttonProps} onPress={() => requireSignIn(() => setSheetDish(dish))} />
      {sheetDish && (
        <SignedInOnly>
          <NewEntrySheet dish={sheetDish} mood={mood} onHidden={() => setSheetDish(null)} />
        </SignedInOnly>
      )}
    </>
  );
}
