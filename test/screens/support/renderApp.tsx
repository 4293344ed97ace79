import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { SCENE_CATALOG } from '@/features/editor/config/sceneCatalog';
import { createAppServices } from '@/services/appServices';
import type { AppStatus } from '@/services/interfaces';
import { createModelSegmenter } from '@/services/segmentation/modelSegmenter';
import { createTestServices, type TestServices } from '@/test/fakes/services';
import type { PhotoFile } from '@/test/fakes/system';
import { createJpeg } from '@/test/support/images';

const PHOTO_SIZE = { width: 96, height: 64 };

export async function createPhoto(fileName = 'Mug.jpg', size = PHOTO_SIZE): Promise<PhotoFile> {
  return { fileName, bytes: await createJpeg(size, [200, 80, 40, 255]) };
}

/** Returns services that already store one draft per title, as after an earlier launch. */
export async function createServicesWithDrafts(...titles: string[]) {
  const services = await createTestServices();
  const { draftLibrary } = createAppServices(
    services,
    createModelSegmenter(services),
    SCENE_CATALOG,
  );
  const draftIds: string[] = [];
  for (const title of titles) {
    const { bytes, fileName } = await createPhoto(`${title}.jpg`);
    await services.files.writeFile('cache/photo', bytes);
    draftIds.push((await draftLibrary.createDraft({ path: 'cache/photo', fileName })).draftId);
  }
  return { services, draftIds };
}

/** Renders the whole app, and resolves once the drafts are loaded. */
export async function renderApp(existingServices?: TestServices): Promise<TestServices> {
  const services = existingServices ?? (await createTestServices());
  render(<App services={services} />);
  await screen.findByLabelText('New edit', { includeHiddenElements: true });
  return services;
}

export async function renderAppWithDrafts(...titles: string[]): Promise<TestServices> {
  return renderApp((await createServicesWithDrafts(...titles)).services);
}

export async function restartApp(services: TestServices): Promise<void> {
  screen.unmount();
  await renderApp(services);
}

/** Waits for the control to be accessible and enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

/** Picks a photo with New edit, and resolves once the Editor shows it. */
export async function openNewDraft(services: TestServices): Promise<void> {
  services.picker.queueSelection([await createPhoto()]);
  await pressControl('New edit');
  await waitForEditor();
}

export async function waitForEditor(): Promise<void> {
  await screen.findByRole('button', { name: 'Undo' });
}

export async function openTab(name: 'Home' | 'Settings'): Promise<void> {
  fireEvent.press(await screen.findByRole(/^(tab|button)$/, { name }));
}

export async function waitForTextRemoval(text: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function setAppStatus(services: TestServices, status: AppStatus): Promise<void> {
  await act(async () => services.appState.setStatus(status));
}
