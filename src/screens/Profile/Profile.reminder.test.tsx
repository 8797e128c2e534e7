import { screen } from '@testing-library/react-native';

import type { FakeReminders } from '../../../test/fakeDevice/FakeReminders';
import { flushUpdates, renderApp } from '../../../test/renderApp';
import { createScenario } from '../../../test/scenario';
import { openTab, pressButton, pressControl, signOut } from '../../../test/userActions';
import { es } from '../../i18n/locales/es';

const REMINDER_SWITCH = /^Study reminder/;

async function renderReminder(
  permission: FakeReminders['permission'],
  reminderTime: string | null = null,
) {
  const scenario = createScenario({ profile: { reminderTime } });
  const { reminders } = scenario.device;
  reminders.permission = permission;
  await renderApp(scenario.device);
  await openTab('Profile');
  return { ...scenario, reminders };
}

describe('the study reminder', () => {
  it('is scheduled at the next occurrence of the chosen time', async () => {
    const { reminders } = await renderReminder('undetermined');
    await pressControl('switch', REMINDER_SWITCH);

    await pressButton('Save');

    expect(screen.getByText(/^Every day at 8:30/)).toBeOnTheScreen();
    expect(reminders.scheduledReminder?.firstTriggerAt).toEqual(new Date(2027, 0, 7, 8, 30));
  });

  it('stays off when the time picker is closed', async () => {
    await renderReminder('undetermined');
    await pressControl('switch', REMINDER_SWITCH);

    await pressButton('Close');

    expect(screen.getByRole('switch', { name: REMINDER_SWITCH })).not.toBeChecked();
  });

  it("is scheduled at launch from the profile's time", async () => {
    const { reminders } = await renderReminder('granted', '19:00');

    expect(reminders.scheduledReminder?.firstTriggerAt).toEqual(new Date(2027, 0, 6, 19, 0));
  });

  it('saves a changed time to the profile', async () => {
    const { user } = await renderReminder('granted', '19:00');
    await pressButton('Change time');

    await pressButton('Save');

    expect(user.profile.reminderTime).toBe('08:30');
  });

  it('follows the interface language', async () => {
    const { reminders } = await renderReminder('granted', '19:00');
    await pressButton(/^Language/);

    await pressControl('radio', 'Español');

    expect(reminders.scheduledReminder).toMatchObject(es.reminder);
  });

  it('is cancelled when it is turned off', async () => {
    const { reminders } = await renderReminder('granted', '19:00');

    await pressControl('switch', REMINDER_SWITCH);

    expect(reminders.scheduledReminder).toBeNull();
  });

  it('is cancelled on sign-out', async () => {
    const { reminders } = await renderReminder('granted', '19:00');

    await signOut();

    expect(reminders.scheduledReminder).toBeNull();
  });
});

describe('denied notification permission', () => {
  it('leaves the switch off, with a message', async () => {
    await renderReminder('denied');

    await pressControl('switch', REMINDER_SWITCH);

    expect(
      screen.getByRole('switch', { name: /Enable notifications in system settings/ }),
    ).not.toBeChecked();
  });

  it('offers a way to the system settings', async () => {
    const { device } = await renderReminder('denied');
    await pressControl('switch', REMINDER_SWITCH);

    await pressButton('Open settings');

    expect(device.links.hasOpenedSettings).toBe(true);
  });

  it('is read again on return from the system settings', async () => {
    const { device, reminders } = await renderReminder('denied', '19:00');
    await flushUpdates(() => device.enterBackground());
    expect(reminders.scheduledReminder).toBeNull();
    reminders.permission = 'granted';

    await flushUpdates(() => device.enterForeground());

    expect(reminders.scheduledReminder).not.toBeNull();
  });
});
