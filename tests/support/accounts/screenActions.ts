import { act, fireEvent, screen } from '@testing-library/react-native';

/** Renders what follows an event: form validation and the fake backend answer asynchronously. */
export async function flushUpdates(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
