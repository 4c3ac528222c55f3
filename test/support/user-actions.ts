import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';

import { advanceTimeSec } from './fake-time';
import { settleApp } from './settle-app';

function getOpenSheet() {
  return screen.UNSAFE_queryAllByType(Modal).at(-1);
}

/** Returns the queries for what the user can reach: the open sheet, or else the focused screen. */
function getTopLayer() {
  const sheet = getOpenSheet();
  return sheet ? within(sheet) : screen;
}

/** Runs `action`, which stands for something outside the UI, and resolves once the app has reacted. */
export async function runAndSettle(action) {
  await act(async () => action());
  await settleApp();
}

export async function fireAndSettle(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await settleApp();
}

export async function waitSec(durationSec) {
  await act(() => advanceTimeSec(durationSec));
  await settleApp();
}

/** Presses the control for each of `names` in turn. */
export async function pressButton(...names) {
  for (const name of names) await pressControl('button', name);
}

export function pressControl(role, name) {
  return fireAndSettle(getTopLayer().getByRole(role, { name }), 'press');
}

/** Delivers both presses before the app renders again, as a busy phone does. */
export function pressButtonTwice(name) {
  const button = getTopLayer().getByRole('button', { name });
  return runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Opens the sheet of the button `name`, and selects `choice` in it. */
export async function selectChoice(name, choice) {
  await pressButton(name);
  await pressControl('radio', choice);
}

/** Replaces the text of each field in `textByLabel`. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireAndSettle(getTopLayer().getByLabelText(label), 'changeText', text);
  }
}

/** Selects `choice` in the platform's picker: a wheel in a sheet on iOS, a dialog on Android. */
export async function pickValue(label, choice) {
  if (Platform.OS === 'ios') await pressButton(label);
  const picker = getTopLayer()
    .getAllByLabelText(label)
    .findLast(({ props }) => props.items);
  const index = picker.props.items.findIndex((item) => item.label === choice);
  if (Platform.OS === 'android') return fireAndSettle(picker, 'select', { nativeEvent: { position: index } });
  await fireAndSettle(picker, 'change', {
    nativeEvent: { newValue: picker.props.items[index].value, newIndex: index },
  });
  return pressButton('Done');
}

/** Performs the system's back action: the back button on Android, the swipe from the edge on iOS. */
export function goBackWithSystem() {
  const sheet = getOpenSheet();
  if (sheet) return fireAndSettle(sheet, 'requestClose');
  if (Platform.OS === 'android') return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));

  const nativeScreen = screen.root.findAllByType('RNSScreen').at(-1);
  const eventName = nativeScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  return fireAndSettle(nativeScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}
