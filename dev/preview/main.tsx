import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { createPreviewDependencies } from './previewDependencies';

const MAX_PHONE_WIDTH = 600;
const MIN_NOTCHED_PHONE_HEIGHT = 700;

/** A browser reports no safe area, so the preview supplies that of a phone of its size. */
function getPhoneInsets(): { top: number; bottom: number; left: number; right: number } {
  const hasNotch = window.innerHeight >= MIN_NOTCHED_PHONE_HEIGHT;
  return { top: hasNotch ? 50 : 20, bottom: hasNotch ? 34 : 0, left: 0, right: 0 };
}

createRoot(document.getElementById('root')!).render(
  window.innerWidth > MAX_PHONE_WIDTH ? (
    <iframe title="Cumulo on a phone" src={window.location.href} />
  ) : (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={getPhoneInsets()}>
        <App dependencies={createPreviewDependencies()} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  ),
);
