import type { DatePickerProps } from '@presentation/context/ui-adapters';
import { RADIUS } from '@presentation/theme/measures';
import { TEXT_STYLES } from '@presentation/theme/typography';
import { useColors } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';

/** Stands in for the native date picker, which has no web build. */
export function BrowserDatePicker({ label, value, maximumDate, onChange }: DatePickerProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={maximumDate}
      required
      onChange={({ target }) => {
        // The value is empty while a typed date is incomplete.
        if (target.value !== '') onChange(target.value);
      }}
      style={{
        width: 112,
        padding: '6px 8px',
        border: `1px solid ${colors.divider}`,
        borderRadius: RADIUS.pill,
        background: colors.card,
        color: colors.text,
        colorScheme: 'light dark',
        fontFamily: TEXT_STYLES.label.fontFamily,
        fontSize: TEXT_STYLES.label.fontSize,
      }}
    />
  );
}
