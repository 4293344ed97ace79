import { useOverlays } from '@/context/OverlayProvider';
import { parseHexColor } from '@/core/hexColor';

const ERROR_MESSAGES = {
  empty: 'Type a colour code, like #FFCC00.',
  invalidCharacter: 'Use only the digits 0–9 and the letters A–F.',
  invalidLength: 'Use 3 or 6 characters, like FC0 or FFCC00.',
};

function getErrorMessage(text: string): string | null {
  const { error } = parseHexColor(text);
  return error === null ? null : ERROR_MESSAGES[error];
}

/** Returns a function that asks for a hex color in a dialog, which the keyboard never covers. */
export function useHexColorDialog(
  currentColor: string | null,
  onChange: (color: string) => void,
): () => Promise<void> {
  const overlays = useOverlays();
  return async () => {
    const text = await overlays.showInputDialog({
      title: 'Custom colour',
      label: 'Hex code',
      confirmLabel: 'Apply',
      initialValue: currentColor ?? '',
      placeholder: '#FFCC00',
      autoCapitalize: 'characters',
      autoCorrect: false,
      getErrorMessage,
    });
    const { color } = parseHexColor(text ?? '');
    if (color !== null) onChange(color);
  };
}
