export const MOOD_KEYS = ['healthyish', 'fancy', 'honest', 'comfort', 'bulgarian'] as const;

export type MoodKey = (typeof MOOD_KEYS)[number];
