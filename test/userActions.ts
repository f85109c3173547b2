import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { MODAL_TEST_ID } from '@/test/native/NativeModal';

type Name = string | RegExp;
type Control = ReturnType<typeof screen.getByRole>;

const countModals = () => screen.queryAllByTestId(MODAL_TEST_ID).length;

function isInModal({ props, parent }: Control): boolean {
  return props.testID === MODAL_TEST_ID || (parent !== null && isInModal(parent));
}

/** A modal blocks the screen behind it until it has closed, and a sheet applies its choice only then. */
async function findUncoveredControl(findControl: () => Promise<Control>) {
  const control = await findControl();
  if (isInModal(control) || countModals() === 0) return control;
  await waitFor(() => expect(countModals()).toBe(0));
  return findControl();
}

async function pressByRole(role: string, name: Name, container: Pick<typeof screen, 'findByRole'> = screen) {
  const control = await findUncoveredControl(() => container.findByRole(role, { name }));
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
  const input = await findUncoveredControl(() => screen.findByLabelText(label));
  await act(async () => fireEvent.changeText(input, text));
}

/** `date` is `YYYY-MM-DD`. */
export async function pickDate(label: Name, date: string) {
  await pressButton(label);
  await act(async () =>
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(`${date}T12:00:00`)),
  );
}
