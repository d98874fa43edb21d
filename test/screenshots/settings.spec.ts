import { test } from '../browser/fixtures';
import { createInvestor } from '../support/communityScenario';

test('settings', async ({ app, page, network, captureScreen }) => {
  const user = await app.openAsTestLogin('mid-career', '/settings');
  const coachStatus = (await user.get('/coach/status')).body;
  await network.stubEndpoint('GET /coach/status', {
    ...coachStatus,
    language_model: { provider_name: 'Example AI', consent: 'granted' },
  });
  await network.stubEndpoint('GET /notifications/settings', {
    is_enabled: true,
    platforms: ['android'],
  });
  await network.stubEndpoint('GET /operator', {
    public_url: 'https://keelson.example',
    support_email: 'help@keelson.example',
  });
  await page.reload();
  await page.getByText('Daniel Okafor').waitFor();
  await page.getByText('help@keelson.example').waitFor();
  await captureScreen('settings');
  await captureScreen('settings-full', { isFullHeight: true });

  for (const [name, button, text] of [
    ['identity', 'Edit name and handle', 'Others see only your handle'],
    ['goals', 'Goals and horizon', 'Pick all that apply'],
    ['risk', 'Risk answers', 'Tap an answer'],
    ['invite', 'Invite link', 'Preview as a viewer'],
    ['followers', 'Followers', '@priya_indexes'],
    ['blocked-empty', 'Blocked', 'You haven’t blocked anyone'],
    ['data-sources', 'Data sources', 'Company financials'],
    ['privacy', 'Privacy', 'What others can see'],
    ['disclaimer', 'Disclaimer', 'You can lose money'],
    ['delete-account', 'Delete account', 'Export my holdings first'],
  ]) {
    await page.getByRole('button', { name: button }).tap();
    await page.getByText(text).waitFor();
    await captureScreen(`settings-${name}`);
    await page.getByRole('button', { name: 'Back', exact: true }).tap();
  }

  await page.getByRole('button', { name: 'Delete chat history' }).tap();
  await captureScreen('settings-delete-chats');
});

test('settings of a new user', async ({ app, page, server, captureScreen }) => {
  const user = await app.openAsNewUser('/settings', {
    display_name: 'Maximiliana Featherstonehaughs',
    handle: 'maximiliana_feathers',
    goals: ['retirement', 'house', 'income', 'growth', 'education', 'other'],
  });
  await user.put(`/blocks/${(await createInvestor(server)).id}`);
  await page.getByText('@maximiliana_feathers').waitFor();
  await captureScreen('settings-long-name');

  await page.getByRole('button', { name: 'Blocked' }).tap();
  await page.getByRole('button', { name: 'Unblock' }).waitFor();
  await captureScreen('settings-blocked');

  await app.openPath('/settings/followers');
  await page.getByText('No followers yet').waitFor();
  await captureScreen('settings-followers-empty');
});

test('settings while loading and failing', async ({ app, page, network, captureScreen }) => {
  await network.hangEndpoint('GET /profile');
  await app.openAsTestLogin('mid-career', '/settings');
  await captureScreen('settings-loading');

  await network.failEndpoint('GET /profile');
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('settings-error');
});
