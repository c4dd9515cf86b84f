import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function chooseOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function toggleCheckbox(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Replaces the text in one event, which is much faster than typing each character. */
export async function fillField(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
