import { createOptionalTextSchema } from '@core/optional-text';
import * as v from 'valibot';
import type { Dish } from '../dishes/dish';
import { MOOD_KEYS, type MoodKey } from '../dishes/mood';
import { MAX_RATING, MIN_RATING } from '../dishes/rating';
import type { LocalDate } from '../platform/local-date';

export const MAX_NOTE_LENGTH = 280;

export interface CookEntry {
  readonly id: string;
  readonly userId: string;
  /** May name a dish that this version of the app lacks. */
  readonly dishId: string;
  readonly mood: MoodKey;
  readonly cookedOn: LocalDate;
  /** Always null when `isDeleted` is true. */
  readonly note: string | null;
  readonly rating: number | null;
  /** The phone's time in ms, since an entry can be created offline. */
  readonly createdAt: number;
  /** The phone's time in ms. The version with the greater value wins a conflict. */
  readonly updatedAt: number;
  /** A deleted entry remains as a tombstone, so that the deletion reaches the user's other phones. */
  readonly isDeleted: boolean;
}

/** The fields that the user enters. */
export type CookDetails = Pick<CookEntry, 'mood' | 'cookedOn' | 'note' | 'rating'>;

export const cookEntrySchema = v.object({
  id: v.string(),
  userId: v.string(),
  dishId: v.string(),
  mood: v.picklist(MOOD_KEYS),
  cookedOn: v.pipe(v.string(), v.isoDate()),
  note: v.nullable(v.string()),
  rating: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(MIN_RATING), v.maxValue(MAX_RATING))),
  createdAt: v.number(),
  updatedAt: v.number(),
  isDeleted: v.boolean(),
}) satisfies v.GenericSchema<CookEntry>;

const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

/** Validates the user's input, trims the note and turns a blank one into `null`. */
export function createCookDetailsSchema(maximumDate: LocalDate): v.GenericSchema<CookDetails> {
  const { mood, cookedOn, rating } = cookEntrySchema.entries;
  return v.object({ mood, rating, cookedOn: v.pipe(cookedOn, v.maxValue(maximumDate)), note: v.nullable(noteSchema) });
}

/** An entry that was logged in a time zone ahead of this one may keep its date. */
export function getMaximumCookDate(currentDate: LocalDate, initialDate: LocalDate): LocalDate {
  return initialDate > currentDate ? initialDate : currentDate;
}

/** `chosenMood` is the mood that the dish was suggested under, or the filter of a couples session. */
export function selectInitialMood(dish: Dish, chosenMood: MoodKey | null): MoodKey {
  return dish.moods.find((mood) => mood === chosenMood) ?? dish.moods[0];
}

/** Takes from `edited` only the fields that differ from `original`, and the others from `current`. */
export function mergeEditedDetails(original: CookDetails, edited: CookDetails, current: CookDetails): CookDetails {
  return {
    mood: edited.mood === original.mood ? current.mood : edited.mood,
    cookedOn: edited.cookedOn === original.cookedOn ? current.cookedOn : edited.cookedOn,
    note: edited.note === original.note ? current.note : edited.note,
    rating: edited.rating === original.rating ? current.rating : edited.rating,
  };
}

/** The new version supersedes `entry` even when `timeMs` is behind the clock that wrote it. */
export function reviseEntry(entry: CookEntry, details: CookDetails, timeMs: number): CookEntry {
  return { ...entry, ...details, isDeleted: false, updatedAt: Math.max(timeMs, entry.updatedAt + 1) };
}

export function createTombstone(entry: CookEntry, timeMs: number): CookEntry {
  return { ...reviseEntry(entry, entry, timeMs), note: null, isDeleted: true };
}

/** Orders by `cookedOn`, then `createdAt`. The id breaks a tie, so that every phone derives the same order. */
export function compareNewestFirst(first: CookEntry, second: CookEntry): number {
  if (first.cookedOn !== second.cookedOn) return first.cookedOn > second.cookedOn ? -1 : 1;
  if (first.createdAt !== second.createdAt) return second.createdAt - first.createdAt;
  if (first.id === second.id) return 0;
  return first.id > second.id ? -1 : 1;
}
