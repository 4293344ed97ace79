import { IMPLEMENTATIONS, INTERACTIVE_IMPLEMENTATIONS } from './support/implementations';

const BYTES = Uint8Array.of(1, 2, 3);
const FILE_NAMES = ['Mug.png', "Mum's cat!.png", '50% off #1 [new] 🌿.png'];

describe.each(INTERACTIVE_IMPLEMENTATIONS)('$name', ({ setUp }) => {
  describe.each(['picker', 'gallery'] as const)('PermissionGate of the %s', (gateName) => {
    it('reports a permanent denial without prompting', async () => {
      const { services, system } = await setUp();
      const permanentDenial = { isGranted: false, canAskAgain: false };
      system[gateName].permission = permanentDenial;
      system[gateName].promptResult = { isGranted: true, canAskAgain: true };

      expect(await services[gateName].getPermission()).toEqual(permanentDenial);
    });

    it('resolves to the answer to a prompt', async () => {
      const { services, system } = await setUp();
      const answer = { isGranted: true, canAskAgain: true };
      system[gateName].permission = { isGranted: false, canAskAgain: true };
      system[gateName].promptResult = answer;

      expect(await services[gateName].requestPermission()).toEqual(answer);
    });
  });

  describe('Gallery', () => {
    it.each(FILE_NAMES)('saves %s unchanged under its name', async (fileName) => {
      const { services, system } = await setUp();
      await services.files.writeFile(`cache/exports/${fileName}`, BYTES);

      await services.gallery.saveImage(`cache/exports/${fileName}`);

      expect(system.gallery.savedImages).toEqual([{ fileName, bytes: BYTES }]);
    });

    it('rejects without permission', async () => {
      const { services, system } = await setUp();
      await services.files.writeFile('cache/Mug.png', BYTES);
      system.gallery.permission = { isGranted: false, canAskAgain: false };

      await expect(services.gallery.saveImage('cache/Mug.png')).rejects.toThrow('permission');
    });
  });

  describe('ShareSheet', () => {
    it.each(FILE_NAMES)('shares %s with its format', async (fileName) => {
      const { services, system } = await setUp();
      await services.files.writeFile(`cache/exports/${fileName}`, BYTES);

      await services.shareSheet.shareImage(`cache/exports/${fileName}`, 'png');

      expect(system.shareSheet.sharedImages).toMatchObject([
        { fileName, bytes: BYTES, format: 'png' },
      ]);
    });
  });

  describe('AppStateMonitor', () => {
    it('reports the current status', async () => {
      const { services, system } = await setUp();
      system.appState.setStatus('background');

      expect(services.appState.getStatus()).toBe('background');
    });

    it('notifies a listener until it unsubscribes', async () => {
      const { services, system } = await setUp();
      const listener = jest.fn();
      const unsubscribe = services.appState.subscribe(listener);

      system.appState.setStatus('inactive');
      unsubscribe();
      system.appState.setStatus('background');

      expect(listener.mock.calls).toEqual([['inactive']]);
    });
  });

  describe('KeepAwake', () => {
    it('keeps the screen awake once activated', async () => {
      const { services, system } = await setUp();

      await services.keepAwake.activate();

      expect(system.keepAwake.isActive).toBe(true);
    });

    it('ends repeated activations with one deactivation', async () => {
      const { services, system } = await setUp();
      await services.keepAwake.activate();
      await services.keepAwake.activate();

      await services.keepAwake.deactivate();

      expect(system.keepAwake.isActive).toBe(false);
    });
  });

  describe('Haptics', () => {
    it.each(['light', 'selection', 'success'] as const)('plays %s feedback', async (kind) => {
      const { services, system } = await setUp();

      services.haptics.playFeedback(kind);

      expect(system.haptics.playedFeedback).toEqual([kind]);
    });
  });
});

describe.each(IMPLEMENTATIONS)('$name', ({ setUp }) => {
  describe('KeyValueStorage', () => {
    it('returns null for a missing key', async () => {
      const { keyValueStorage } = (await setUp()).services;

      expect(await keyValueStorage.getItem('missing')).toBeNull();
    });

    it('returns the last value of a key', async () => {
      const { keyValueStorage } = (await setUp()).services;
      await keyValueStorage.setItem('settings', 'first');
      await keyValueStorage.setItem('settings', 'second');

      expect(await keyValueStorage.getItem('settings')).toBe('second');
    });
  });

  it('registers a caption font under its fontId', async () => {
    const provider = await (await setUp()).services.loadCaptionFonts();

    const familyNames = Array.from({ length: provider.countFamilies() }, (_, index) =>
      provider.getFamilyName(index),
    );
    expect(familyNames).toContain('pacifico');
  });

  it('creates a different UUID on each call', async () => {
    const { services } = await setUp();

    expect(services.createUuid()).not.toBe(services.createUuid());
  });
});
