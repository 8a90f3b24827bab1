import { act, fireEvent, screen, within } from '@testing-library/react-native';

/** Covers a local write, react-hook-form's validation and the list's layout. */
const SETTLE_DURATION_MS = 100;

async function fireAndSettle(fire: () => void): Promise<void> {
  fire();
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

export function getQuestion(questionId: string) {
  return within(screen.getByTestId(`question-${questionId}`));
}

/** `buildQuestion` uses a question's id as its label. */
export function getField(questionId: string) {
  return getQuestion(questionId).getByLabelText(questionId);
}

export function typeAnswer(questionId: string, text: string): Promise<void> {
  return fireAndSettle(() => fireEvent.changeText(getField(questionId), text));
}

export function leaveField(questionId: string): Promise<void> {
  return fireAndSettle(() => fireEvent(getField(questionId), 'blur'));
}

export function chooseOption(questionId: string, name: string): Promise<void> {
  return fireAndSettle(() => fireEvent.press(getQuestion(questionId).getByRole('radio', { name })));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return fireAndSettle(() => fireEvent.press(screen.getByRole('button', { name })));
}

export async function pickSection(title: string): Promise<void> {
  await pressButton(/choose another section/);
  await fireAndSettle(() => fireEvent.press(screen.getByRole('radio', { name: title })));
}
