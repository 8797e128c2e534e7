import { es } from '../src/i18n/locales/es';
import { ptBR } from '../src/i18n/locales/ptBR';
import { expect, test } from './fixtures';

test('a chosen language applies at once and after a restart', async ({ app, server }) => {
  await server.seedAccount({ totalXp: 1500 });
  await app.signIn();
  await app.openTab('Profile');
  await app.tapRow('Language');

  await app.tapRow('Português (Brasil)', 'radio');

  await expect(app.getByRole('heading', ptBR.profile.language)).toBeVisible();
  await app.restartApp();
  await expect(app.getRow(ptBR.home.startSimulation)).toBeVisible();
  await expect(app.getByText('1.500 XP')).toBeVisible();
});

test.describe('on a device set to Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('a new account starts in Spanish', async ({ app }) => {
    await app.signIn();

    await expect(app.getByRole('heading', es.picker.title)).toBeVisible();
  });
});
