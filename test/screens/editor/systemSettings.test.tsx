import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { TOOLS } from '@/features/editor/config/tools';

import { pressControl } from '../support/renderApp';
import { openEditor, selectOption } from './support';

const SCREEN_HEIGHT = 640;
const KEYBOARD_HEIGHT = 280;

describe.each([
  ['the caption field', 'Text', 'Left', 'Add text'],
  ['the hex field', 'Background', 'Colour', /^Hex colour/],
])('the dialog of %s', (_, toolName, optionName, buttonName) => {
  async function openDialog() {
    await openEditor(toolName);
    await selectOption(optionName);
    await pressControl(buttonName);
    return screen.UNSAFE_getByType(KeyboardAvoidingView);
  }

  it('is laid out above the keyboard', async () => {
    const container = (await openDialog()).findByType(View);
    await act(async () =>
      fireEvent(container, 'layout', {
        persist: jest.fn(),
        nativeEvent: { layout: { y: 0, height: SCREEN_HEIGHT } },
      }),
    );

    await act(async () =>
      DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
        endCoordinates: { screenY: SCREEN_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
      }),
    );

    expect(container.children[0]).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  });

  it('passes the first tap to its buttons while the keyboard is open', async () => {
    expect((await openDialog()).findByType(ScrollView).props.keyboardShouldPersistTaps).toBe(
      'handled',
    );
  });
});

describe('at 200% text size', () => {
  it('the labels of the fixed-height tool bar stop growing', async () => {
    await openEditor();

    const limits = TOOLS.map(({ label }) => screen.getByText(label).props.maxFontSizeMultiplier);

    expect(new Set(limits)).toEqual(new Set([COMPACT_MAX_FONT_SCALE]));
  });

  it('the text of a panel grows without limit inside a scroll view', async () => {
    await openEditor();

    const hint = within(screen.getByTestId('panel')).getByText(/^One tap/);

    expect(screen.getByTestId('panel').type).toBe('RCTScrollView');
    expect(hint.props.maxFontSizeMultiplier).toBeUndefined();
  });
});
