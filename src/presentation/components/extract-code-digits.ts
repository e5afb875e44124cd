/**
 * Returns the value of a code field after its text changed from `previousDigits` to `text`.
 * An inserted complete code replaces the old digits, also when it is part of a pasted message with other numbers.
 */
export function extractCodeDigits(text: string, previousDigits: string, digitCount: number): string {
  const insertedText = text.startsWith(previousDigits) ? text.slice(previousDigits.length) : text;
  const insertedNumbers = insertedText.match(/\d+/g) ?? [];
  const insertedCode = [...insertedNumbers, insertedNumbers.join('')].find((digits) => digits.length === digitCount);
  return insertedCode ?? text.replace(/\D/g, '').slice(0, digitCount);
}
