import { CUISINE_KEYS, type CuisineKey } from '@domain/dishes/cuisine';
import { Chip, ChipRow } from '@presentation/components/chip';
import { messages } from '@presentation/i18n/messages';
import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

interface CuisineFilterProps {
  readonly cuisine: CuisineKey | null;
  readonly onChange: (cuisine: CuisineKey | null) => void;
}

export function CuisineFilter({ cuisine, onChange }: CuisineFilterProps): ReactNode {
  const rowRef = useRef<ScrollView>(null);

  // Clearing the filter selects the first chip, which may be scrolled out of view.
  useEffect(() => {
    if (cuisine === null) rowRef.current?.scrollTo({ x: 0, animated: false });
  }, [cuisine]);

  return (
    <ChipRow ref={rowRef}>
      <Chip text={messages.posts.feed.allCuisines} isSelected={cuisine === null} onPress={() => onChange(null)} />
      {CUISINE_KEYS.map((key) => (
        <Chip
          key={key}
          text={messages.dishes.cuisines[key]}
          isSelected={key === cuisine}
          onPress={() => onChange(key === cuisine ? null : key)}
        />
      ))}
    </ChipRow>
  );
}
