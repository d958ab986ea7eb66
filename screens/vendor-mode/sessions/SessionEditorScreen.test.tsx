import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../../../test/screens/interactions';
import { api, createDevice, renderApp } from '../../../test/screens/renderApp';

it("dismisses the previous save's toast when the next save fails", async () => {
  await renderApp(await createDevice({ signedInAs: 'trader' }));
  await openTab('Account');
  await pressButton(/^Vendor mode/);
  await pressButton(/^Sessions/);
  await pressButton('Add session');
  await pressControl('radio', /^Mon/);
  await pressButton('Save, add another');
  await screen.findByText(/^Saved /);

  api.fail('POST /v1/trader/sessions');
  await pressButton('Save');
  await screen.findByText(/^We can't connect/);
  expect(screen.queryByText(/^Saved /)).toBeNull();
});
