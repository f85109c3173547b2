import { act, fireEvent, screen, within } from '@testing-library/react-native';

type Name = string | RegExp;

async function pressByRole(role: string, name: Name, container: Pick<typeof screen, 'findByRole'> = screen) {
  const control = await container.findByRole(role, { name });
  // The handler's promise is not awaited: it stays pending while a dialog waits for an answer.
  await act(async () => void fireEvent.press(control));
}

/** Presses a button or a list row. */
export const pressButton = (name: Name) => pressByRole('button', name);
/** Presses a chip or a picker's option. */
export const chooseOption = (name: Name) => pressByRole('radio', name);
export const openTab = (name: Name) => pressByRole('tab', name);
export const toggleSwitch = (name: Name) => pressByRole('switch', name);

export async function pressDialogButton(name: Name) {
  await pressByRole('button', name, within(await screen.findByTestId('dialog')));
}

export async function fillField(label: Name, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** `date` is `YYYY-MM-DD`. */
export async function pickDate(label: Name, date: string) {
  await pressButton(label);
  await act(async () =>
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(`${date}T12:00:00`)),
  );
}
