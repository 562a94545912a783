import { screen } from '@testing-library/react-native';
import { renderInWorkspace } from '../support/renderInWorkspace';
import { pressButton } from '../support/userActions';

function FailingScreen() {
  throw new Error('render failure');
}

it('recovers from a render error with Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderInWorkspace(FailingScreen);
  await screen.findByText('Your saved work is still on this phone.');

  await pressButton(/Retry|Try again/);

  expect(await screen.findByText('No jobs for you')).toBeOnTheScreen();
});
