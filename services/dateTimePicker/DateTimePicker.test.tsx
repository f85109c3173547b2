import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { getLocalizer } from '@/i18n/localizer';
import { AndroidDateTimeDialog } from '@/services/dateTimePicker/AndroidDateTimeDialog';
import type { DateTimePicker } from '@/services/dateTimePicker/DateTimePicker';
import { IosDateTimeSheet } from '@/services/dateTimePicker/IosDateTimeSheet';
import { describeOnPlatform } from '@/test/native/describeOnPlatform';
import { datePickerModule } from '@/test/native/nativeModules';
import { pressButton } from '@/test/userActions';

const CHOSEN_DATE = new Date(2026, 10, 12);
const TEXTS = { title: 'Date', confirmLabel: 'Done', cancelLabel: 'Cancel' };

function renderPicker(Picker: DateTimePicker) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <I18nextProvider i18n={getLocalizer('en').i18n}>
      <Picker mode="date" value={new Date(2026, 10, 18)} language="en" {...TEXTS} {...callbacks} />
    </I18nextProvider>,
  );
  return callbacks;
}

describeOnPlatform('android', () => {
  it('confirms the date that the dialog returns', async () => {
    datePickerModule.open.mockResolvedValueOnce({
      action: 'dateSetAction',
      timestamp: CHOSEN_DATE.getTime(),
    });

    const { onConfirm } = renderPicker(AndroidDateTimeDialog);

    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(CHOSEN_DATE));
  });

  it('cancels when the dialog is dismissed', async () => {
    datePickerModule.open.mockResolvedValueOnce({ action: 'dismissedAction' });

    const { onCancel } = renderPicker(AndroidDateTimeDialog);

    await waitFor(() => expect(onCancel).toHaveBeenCalled());
  });
});

describeOnPlatform('ios', () => {
  it('confirms the chosen date once the sheet is dismissed', async () => {
    const { onConfirm } = renderPicker(IosDateTimeSheet);

    fireEvent(screen.getByTestId('native-date-time-picker'), 'change', {
      nativeEvent: { timestamp: CHOSEN_DATE.getTime() },
    });
    await pressButton('Done');

    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(CHOSEN_DATE));
    expect(screen.queryByText('Date')).not.toBeOnTheScreen();
  });

  it('cancels when the sheet is closed', async () => {
    const { onCancel } = renderPicker(IosDateTimeSheet);

    await pressButton('Close');

    await waitFor(() => expect(onCancel).toHaveBeenCalled());
  });
});
