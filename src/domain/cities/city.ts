import { normalizeSingleLine } from '@core/single-line';
import { createSearchIndex } from '@domain/search/search-index';
import cityRecords from './cities.json';

/** A Bulgarian town. `geoId` and `population` come from GeoNames (CC BY 4.0) and are `null` where it has no match. */
export interface City {
  readonly geoId: number | null;
  readonly name: string;
  readonly province: string;
  readonly population: number | null;
}

/** The content of a city field. `geoId` is set only by choosing a suggestion. */
export interface CityInput {
  readonly name: string;
  readonly geoId: number | null;
}

/** A city in the form in which a post stores it and the feed filters by it. */
export interface ResolvedCity {
  readonly city: string;
  readonly cityKey: string;
  readonly cityGeoId: number | null;
}

const TOWN_PREFIX_PATTERN = /^(?:(?:гр|gr)\. ?|(?:гр|град|gr|grad) )(?=\S)/i;
const VILLAGE_PREFIX_PATTERN = /^(?:с\. ?|село )(?=\S)/i;

const CITIES: readonly City[] = [...cityRecords].sort(
  (first, second) => (second.population ?? 0) - (first.population ?? 0),
);
const NAME_INDEX = createSearchIndex(CITIES, (city) => city.name);

/** Returns the best match first, and among equal matches the larger town. */
export function searchCities(query: string): City[] {
  return NAME_INDEX.search(normalizeCityName(query));
}

/** True when several towns fit the typed name and the user has chosen none of them. */
export function isCityAmbiguous({ name, geoId }: CityInput): boolean {
  return geoId === null && findTowns(name).length > 1;
}

export function isTownName(name: string): boolean {
  return findTowns(name).length > 0;
}

/** A town that has no id and shares its name gets its province in the name, which then identifies it. */
export function toCityInput({ name, geoId, province }: City): CityInput {
  const isAmbiguous = geoId === null && CITIES.some((other) => other.name === name && other.province !== province);
  return { name: isAmbiguous ? `${name} (${province})` : name, geoId };
}

/**
 * A name that identifies exactly one town gets that town's id and spelling. A name that several towns share gets
 * only the spelling, and any other name stays free text.
 */
export function resolveCity({ name, geoId }: CityInput): ResolvedCity {
  const typedName = normalizeVillagePrefix(normalizeCityName(name));
  const towns = NAME_INDEX.findExactMatches(typedName).filter((town) => geoId === null || town.geoId === geoId);
  const [town, ...otherTowns] = towns;
  const city = town && otherTowns.every((other) => other.name === town.name) ? town.name : typedName;
  return { city, cityKey: city.toLowerCase(), cityGeoId: town && otherTowns.length === 0 ? town.geoId : null };
}

function findTowns(name: string): City[] {
  return NAME_INDEX.findExactMatches(normalizeCityName(name));
}

function normalizeCityName(name: string): string {
  return normalizeSingleLine(name).replace(TOWN_PREFIX_PATTERN, '');
}

/** Removes the prefix, unless it distinguishes the village from a town of the same name. */
function normalizeVillagePrefix(name: string): string {
  const bareName = name.replace(VILLAGE_PREFIX_PATTERN, '');
  return bareName !== name && isTownName(bareName) ? `с. ${bareName}` : bareName;
}
