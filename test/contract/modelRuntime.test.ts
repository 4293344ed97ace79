import { createRgbaImage, type Rgba } from '@/test/support/images';

import { IMPLEMENTATIONS, setUpDevice } from './support/implementations';

const SIZE = { width: 96, height: 64 };
const CENTER_INDEX = (SIZE.height / 2) * SIZE.width + SIZE.width / 2;
const DISC_ON_WHITE = createRgbaImage(SIZE, (x, y): Rgba =>
  Math.hypot(x - SIZE.width / 2, y - SIZE.height / 2) < 20
    ? [200, 30, 30, 255]
    : [255, 255, 255, 255],
).data;

describe.each(IMPLEMENTATIONS)('$name ModelRuntime', ({ setUp }) => {
  async function runInference(rgba: Uint8Array) {
    const session = await (await setUp()).services.modelRuntime.loadModel();
    return session.runInference(rgba, SIZE).finally(() => session.release());
  }

  it('returns one byte per pixel', async () => {
    expect(await runInference(DISC_ON_WHITE)).toHaveLength(SIZE.width * SIZE.height);
  });

  it('separates a centered subject from the background', async () => {
    const alpha = await runInference(DISC_ON_WHITE);

    expect(alpha[CENTER_INDEX] - alpha[0]).toBeGreaterThan(200);
  });

  it('reads an input that is a view into a larger buffer', async () => {
    const view = new Uint8Array(2 * DISC_ON_WHITE.length).subarray(DISC_ON_WHITE.length);
    view.set(DISC_ON_WHITE);

    expect((await runInference(view))[CENTER_INDEX]).toBeGreaterThan(200);
  });
});

it('converts the string that the native module rejects with into an Error', async () => {
  const session = await (await setUpDevice()).services.modelRuntime.loadModel();
  await session.release();

  await expect(session.runInference(DISC_ON_WHITE, SIZE)).rejects.toBeInstanceOf(Error);
});
