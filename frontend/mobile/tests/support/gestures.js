import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

/** Presses the control with this accessible label, or else this text, once it is on screen. */
export async function press(name) {
  const target = await waitFor(
    () =>
      screen.queryAllByLabelText(name).at(-1) ??
      screen.getAllByText(name).at(-1),
  );
  await fireEventAsync.press(target);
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
