import { catchAsResult } from '@core/result';
import type { Coordinates, MapLauncher, MapSearch } from '@domain/dishes/map-search';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

const BROWSER_ZOOM_LEVEL = 14;
/** About 100 m: enough for a search, and no exact address leaves the phone. */
const COORDINATE_DECIMAL_COUNT = 3;

export const mapLauncher: MapLauncher = {
  // canOpenURL is false on Android 11 and later even with a map app installed, so the link is simply tried.
  openSearch: (search) =>
    catchAsResult('map_unavailable', async () => {
      await openURL(buildMapAppUrl(search)).catch(() => openBrowserAsync(buildBrowserMapUrl(search)));
    }),
};

function buildMapAppUrl({ query, position }: MapSearch): string {
  const encodedQuery = encodeQuery(query);
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?q=${encodedQuery}${position ? `&sll=${formatCoordinates(position)}` : ''}`;
  }
  return `geo:${position ? formatCoordinates(position) : '0,0'}?q=${encodedQuery}`;
}

export function buildBrowserMapUrl({ query, position }: MapSearch): string {
  const encodedQuery = encodeQuery(query);
  // The api=1 form has no parameter for the centre of a search.
  return position
    ? `https://www.google.com/maps/search/${encodedQuery}/@${formatCoordinates(position)},${BROWSER_ZOOM_LEVEL}z`
    : `https://www.google.com/maps/search/?api=1&query=${encodedQuery}`;
}

function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(COORDINATE_DECIMAL_COUNT)},${longitude.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}

/** encodeURIComponent leaves parentheses as they are, and in a geo: link they enclose a label. */
function encodeQuery(query: string): string {
  return encodeURIComponent(query).replaceAll('(', '%28').replaceAll(')', '%29');
}
