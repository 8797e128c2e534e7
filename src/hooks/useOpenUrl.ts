import { useTranslation } from 'react-i18next';

import { useDependencies } from '../context/DependenciesContext';
import { useToast } from '../context/ToastContext';

/** Returns a function that opens a web address, or a path on the Cumulo server, in the browser. */
export function useOpenUrl(): (urlOrPath: string) => void {
  const { t } = useTranslation();
  const { links, serverUrl } = useDependencies();
  const showToast = useToast();
  return urlOrPath => {
    const url = urlOrPath.startsWith('/') ? serverUrl + urlOrPath : urlOrPath;
    links.openUrl(url).catch(() => showToast(t('errors.openLink')));
  };
}
