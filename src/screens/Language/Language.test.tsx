import { screen } from '@testing-library/react-native';

import { killApp, renderApp, renderScenario } from '../../../test/renderApp';
import { openTab, pressButton, pressControl } from '../../../test/userActions';
import { es } from '../../i18n/locales/es';
import { ptBR } from '../../i18n/locales/ptBR';

async function renderLanguage() {
  const scenario = await renderScenario();
  await openTab('Profile');
  await pressButton(/^Language/);
  return scenario;
}

describe('Language', () => {
  it.each([
    { name: 'Português (Brasil)', locale: 'pt-BR', translations: ptBR },
    { name: 'Español', locale: 'es', translations: es },
  ])(
    'switches the interface and the profile to $locale',
    async ({ name, locale, translations }) => {
      const { user } = await renderLanguage();

      await pressControl('radio', name);

      expect(screen.getByText(translations.profile.languageHint)).toBeOnTheScreen();
      expect(user.profile.locale).toBe(locale);
    },
  );

  it('keeps an offline choice across a restart', async () => {
    const { device, server } = await renderLanguage();
    server.setMode({ type: 'offline' });
    await pressControl('radio', 'Español');
    await killApp(device);

    await renderApp(device);

    expect(screen.getByText(es.home.startSimulation)).toBeOnTheScreen();
  });
});
