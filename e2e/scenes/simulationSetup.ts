import { createScrolledScene, type Scene, type Scenes } from './scene';

const showFreeSetup: Scene = async ({ app, setup, t }) => {
  await setup.openHome();
  await app.tapRow(t('home.startSimulation'));
  return app.getByRole('heading', t('setup.title'));
};

export const simulationSetupScenes: Scenes = {
  'setup-free': showFreeSetup,
  'setup-free-end': createScrolledScene(showFreeSetup),
  'setup-premium-65': async ({ app, setup, t }) => {
    await setup.openHome({ isPremium: true, certificationId: 'saa-c03' });
    await app.tapRow(t('home.startSimulation'));
    const option = app.getRow(t('common.questionCount', { count: 65 }), 'radio');
    await option.check();
    return option;
  },
  'setup-untimed': async context => {
    await showFreeSetup(context);
    const timerSwitch = context.app.getByRole('switch');
    await timerSwitch.uncheck();
    return timerSwitch;
  },
  'setup-offline': async context => {
    const { app, t } = context;
    await showFreeSetup(context);
    await app.network.goOffline();
    return app.getAlert(t('errors.connectToStart'));
  },
  'setup-small-pool': async ({ app, setup, t }) => {
    await setup.openHomeWithBank(bank => bank.slice(0, 7));
    await app.tapRow(t('home.startSimulation'));
    return app.getAlert(t('setup.smallPool', { count: 7 }));
  },
  'setup-starting': async ({ app, server, t }) => {
    await server.seedAccount();
    await app.network.suspendRequests('/questions');
    await app.signIn();
    await app.tapRow(t('home.startSimulation'));
    await app.tapButton(t('setup.start'));
    return app.getByRole('progressbar');
  },
};
