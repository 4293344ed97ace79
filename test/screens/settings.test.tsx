import { screen } from '@testing-library/react-native';

import { SETTINGS_KEY } from '@/services/settingsStorage';
import { createTestServices } from '@/test/fakes/services';

import { expectAccessibleControls } from './support/accessibility';
import { itOnAndroid, pressAndroidBack } from './support/androidBack';
import {
  openTab,
  pressControl,
  renderApp,
  renderAppWithDrafts,
  restartApp,
} from './support/renderApp';

async function renderSettings(...draftTitles: string[]) {
  const services = await renderAppWithDrafts(...draftTitles);
  await openTab('Settings');
  return services;
}

async function renderAbout() {
  await renderSettings();
  await pressControl('About');
}

describe('Settings', () => {
  it('has accessible controls', async () => {
    await renderSettings();

    expectAccessibleControls();
  });

  it.each([null, 'not JSON', '{"defaultFormat":"gif"}'])(
    'falls back to PNG and off when the stored value is %s',
    async (storedValue) => {
      const services = await createTestServices();
      if (storedValue !== null) await services.keyValueStorage.setItem(SETTINGS_KEY, storedValue);
      await renderApp(services);

      await openTab('Settings');

      expect(screen.getByLabelText('Default export format, PNG')).toBeOnTheScreen();
      expect(screen.getByRole('switch')).not.toBeChecked();
    },
  );

  it('keeps the default format after a restart', async () => {
    const services = await renderSettings();
    await pressControl(/^Default export format/);
    await pressControl('JPEG', 'radio');

    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByLabelText('Default export format, JPEG')).toBeOnTheScreen();
  });

  it('keeps auto-remove after a restart', async () => {
    const services = await renderSettings();
    await pressControl('Auto-remove background', 'switch');

    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('reverts a setting that cannot be written', async () => {
    const services = await renderSettings();
    jest
      .spyOn(services.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('Simulated full disk'));

    await pressControl('Auto-remove background', 'switch');
    await screen.findByText("Couldn't save this setting");

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('deletes every file after Clear all is confirmed', async () => {
    const services = await renderSettings('Mug', 'Vase');
    await pressControl('Clear all drafts');

    await pressControl('Clear all');
    await screen.findByText('All drafts cleared');

    expect(services.files.listFilePaths()).toEqual([]);
  });

  it('keeps the drafts when Clear all is cancelled', async () => {
    await renderSettings('Mug', 'Vase');
    await pressControl('Clear all drafts');

    await pressControl('Cancel');

    expect(screen.getByText('2 drafts on this device')).toBeOnTheScreen();
  });

  itOnAndroid('closes a dialog on Android Back without leaving the tab', async () => {
    await renderSettings();
    await pressControl('Clear all drafts');

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'About' })).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('has accessible controls', async () => {
    await renderAbout();

    expectAccessibleControls();
  });

  it('shows the privacy statement', async () => {
    await renderAbout();

    expect(screen.getByText(/It makes no network connections/)).toBeOnTheScreen();
  });

  it("states that the model's initial weights were changed", async () => {
    await renderAbout();

    expect(screen.getByText(/Cutleaf changed those weights/)).toBeOnTheScreen();
  });

  it('opens the text of the Apache license', async () => {
    await renderAbout();

    await pressControl('Apache License 2.0');

    expect(screen.getByText('END OF TERMS AND CONDITIONS')).toBeOnTheScreen();
  });
});
