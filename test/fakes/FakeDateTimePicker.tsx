import { View } from 'react-native';

/** Choose a value with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
export function FakeDateTimePicker() {
  return <View testID="date-time-picker" />;
}
