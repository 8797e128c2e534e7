import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Locale } from '../domain/models';

/** Switches the interface to `locale` before the next paint. */
export function useAppliedLocale(locale: Locale): void {
  const { i18n } = useTranslation();
  useLayoutEffect(() => {
    if (i18n.language !== locale) {
      i18n.changeLanguage(locale);
    }
  }, [i18n, locale]);
}
