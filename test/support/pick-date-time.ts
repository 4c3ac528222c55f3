import nativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import nativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fireAndSettle, pressButton } from './user-actions';

/** Sets the field `label` to `instant`: in the inline picker on iOS, in the date and time dialogs on Android. */
export function pickDateTime(label, instant) {
  const timestamp = Date.parse(instant);
  if (Platform.OS === 'ios') {
    return fireAndSettle(screen.getByLabelText(label), 'change', { nativeEvent: { timestamp } });
  }

  // The date dialog keeps the time of day that it was opened with.
  nativeDatePicker.open.mockImplementationOnce(async ({ value }) => {
    const previous = new Date(value);
    return {
      action: 'dateSetAction',
      timestamp: new Date(timestamp).setHours(previous.getHours(), previous.getMinutes()),
    };
  });
  nativeTimePicker.open.mockResolvedValueOnce({ action: 'timeSetAction', timestamp });
  return pressButton(label);
}
