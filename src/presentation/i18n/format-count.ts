/** In Bulgarian only 1 takes the singular; every other number takes the count form: „1 сигнал“, „21 сигнала“. */
export function formatCount(count: number, singular: string, countForm: string): string {
  return `${count} ${count === 1 ? singular : countForm}`;
}
