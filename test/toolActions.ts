import { fireEvent, screen } from '@testing-library/react-native';

/** Replaces the text of each named field, as a paste does. */
export function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(getField(label), text);
}

export function getField(label: string) {
  return screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
}

/** Returns the result header, whose name is its caption and value: "Margin: 40%". */
export function getResult(description: string) {
  return screen.getByRole('button', { name: `${description}. Copy` });
}

export async function chooseOption(user, name: string) {
  await user.press(await screen.findByRole('radio', { name }));
}
