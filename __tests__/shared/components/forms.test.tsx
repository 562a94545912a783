import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildUser } from '../../support/factories';
import { openFromMoreTab, pressButton } from '../../support/userActions';

it("announces a field's error with the field's label", async () => {
  await openFromMoreTab(/Departments/, {
    user: buildUser({ role: 'manager' }),
  });
  await pressButton('New department');
  await screen.findByLabelText('Name');

  await pressButton('Save');

  await waitFor(() =>
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenCalledWith(expect.stringMatching(/^Name: /), { queue: true }),
  );
});
