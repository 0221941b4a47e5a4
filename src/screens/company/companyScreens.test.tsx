import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createMasterDataApi } from '../../../dev/fakes/api/masterDataRoutes';
import { buildAccount, buildCompany } from '../../../dev/testing/factories/accounts';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { fillFields, pressButton, selectOption } from '../../../dev/testing/userActions';
import { getDeviceTimeZone } from '../../utils/timeZone';
import { CompanySettingsScreen } from './CompanySettingsScreen';
import { CompanySetupScreen } from './CompanySetupScreen';
import { IngestKeysScreen } from './IngestKeysScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('setup sends the phone’s time zone and the first plant', async () => {
  const api = createMasterDataApi();
  api.on('POST', '/company', () => buildCompany());
  await renderScreen(CompanySetupScreen, {
    api,
    account: buildAccount('manager', { company: null }),
  });

  await fillFields({ 'Company name': 'Harbor', 'Plant name': 'North' });
  await pressButton(/^Plant location/);
  await fillFields({ 'Coordinates or map link': '48,1; 11,5' });
  await pressButton('Use this location');
  await pressButton('Finish setup');

  expect(api.getRequests('POST', '/company')).toMatchObject([
    {
      body: {
        name: 'Harbor',
        timeZone: getDeviceTimeZone(),
        plant: { name: 'North', lat: 48.1, lng: 11.5 },
      },
    },
  ]);
});

test('settings save the time zone and the concrete age limit', async () => {
  const api = createMasterDataApi();
  api.on('PATCH', '/company', () => buildCompany());
  await renderScreen(CompanySettingsScreen, { api });

  await selectOption('Time zone', /Los Angeles/);
  await fillFields({ 'Concrete age limit': '120' });
  await pressButton('Save settings');

  expect(api.getRequests('PATCH', '/company')).toMatchObject([
    { body: { timeZone: 'America/Los_Angeles', concreteAgeLimitMinutes: 120 } },
  ]);
});

test('time zones are listed by city, not by continent', async () => {
  const api = createMasterDataApi();
  const ids = ['Africa/Tunis', 'Europe/Berlin'];
  api.on('GET', '/time-zones', () => ({
    items: ids.map((id) => ({ id, name: '' })),
    nextCursor: null,
  }));
  await renderScreen(CompanySettingsScreen, { api });

  await pressButton(/^Time zone/);

  const [first] = await screen.findAllByText(/^(Tunis|Berlin)$/);
  expect(first).toHaveTextContent('Berlin');
});

test('a new ingest key can be copied', async () => {
  const api = createMasterDataApi();
  api.on('GET', '/company/ingest-keys', () => ({ items: [], nextCursor: null }));
  api.on('POST', '/company/ingest-keys', ({ body }) => ({ ...body, ingestKey: 'secret' }));
  await renderScreen(IngestKeysScreen, { api });

  await pressButton('New key');
  await fillFields({ 'Key name': 'Trackers' });
  await pressButton('Create key');
  await pressButton('Copy key');

  expect(setStringAsync).toHaveBeenCalledWith('secret');
  expect(screen.getByText('Key copied')).toBeOnTheScreen();
});
