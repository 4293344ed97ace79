import { fireEvent, screen } from '@testing-library/react-native';

export async function openDraftSheet(title: string): Promise<void> {
  fireEvent(await screen.findByRole('button', { name: new RegExp(`^${title},`) }), 'longPress');
  await screen.findByRole('button', { name: 'Select' });
}
