import type { DeepLinks } from '@domain/platform/device';
import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from './routes';

export function createLinkingOptions(deepLinks: DeepLinks): LinkingOptions<StackParamList> {
  return {
    prefixes: [deepLinks.createUrl('')],
    config: { screens: { Tabs: { screens: { Couples: 'join/:code?' } } } },
    getInitialURL: deepLinks.getLatestUrl,
    subscribe: deepLinks.subscribe,
  };
}
