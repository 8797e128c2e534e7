import { getLocales } from 'react-native-localize';

export function getDeviceLanguages(): string[] {
  return getLocales().map(locale => locale.languageTag);
}
