import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

const findControl = name =>
  waitFor(() => {
    const control =
      screen.queryAllByLabelText(name).at(-1) ??
      screen.queryAllByText(name).at(-1);
    // A failing getBy query would print the whole screen on every try.
    if (!control) throw new Error(`Nothing on screen is named ${name}`);
    return control;
  });

/** Presses the control with this accessible label, or else this text, once it is on screen. */
export async function press(name) {
  await fireEventAsync.press(await findControl(name));
}

/** Taps a control twice, 150 ms apart by the touches' clock. A screen that is leaving still takes the second. */
export async function doubleTap(name) {
  const control = await findControl(name);
  const timeStamp = Date.now();
  await act(async () => {
    fireEvent.press(control, { timeStamp });
    fireEvent.press(control, { timeStamp: timeStamp + 150 });
  });
}

let touchClock = 0;

/** A touch on a control, which as on a phone is first offered to the views around it, outermost first. */
async function touch(control, timestamp) {
  const around = [];
  for (let node = control; node; node = node.parent)
    if (node.type === 'View') around.unshift(node.props);
  const nativeEvent = { pageX: 200, pageY: 600, timestamp, target: control };
  const isTaken = around.some(view =>
    view.onStartShouldSetResponderCapture?.({ nativeEvent }),
  );
  if (!isTaken) await fireEventAsync.press(control, { timeStamp: timestamp });
  for (const view of around) view.onTouchEnd?.({ nativeEvent });
}

/** Taps `first`, and `afterMs` later by the touches' clock taps the same spot, where `second` has come to be. */
export async function tapTwiceOnto(first, second, afterMs = 150) {
  const timestamp = (touchClock += 10_000);
  await touch(await findControl(first), timestamp);
  await touch(await findControl(second), timestamp + afterMs);
}

/** Types into each field, by its label. */
export async function fill(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel))
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function openStation(stationId) {
  await fireEventAsync.press(await screen.findByTestId(`station-${stationId}`));
  await screen.findByText('Navigate');
}

/** Waits until this text has left the screen. A failing matcher would print the element on every try. */
export const expectGone = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** The ids of the station rows on screen, from the top. */
export const listedStationIds = () =>
  screen
    .queryAllByTestId(/^station-/)
    .map(row => row.props.testID.replace('station-', ''));
