import { screen } from '@testing-library/react-native';
import { fill, press } from './support/gestures';
import { setUpApp } from './support/harness';
import { BUSAN, openRoutePlan } from './support/planning';

const app = setUpApp();

test('a guess is set apart from a match, beside the way to the map', async () => {
  await app.launch();
  await openRoutePlan();
  await press(/^To:/);
  await fill({ 'Place or address': BUSAN });
  await screen.findByLabelText(new RegExp(`^${BUSAN},`));
  expect(screen.queryByText(/^No exact match/)).toBeNull();

  await fill({ 'Place or address': '부샨광역시' });
  await screen.findByText(/^No exact match/);
  expect(screen.getByLabelText(new RegExp(`^${BUSAN},`))).toBeOnTheScreen();
  await press('Choose on the map');
  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});
