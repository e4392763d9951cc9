import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getItemAsync } from 'expo-secure-store';
import { sendSMSAsync } from 'expo-sms';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, Platform } from 'react-native';
import { appLink, personalLink } from '@tto/model/links';
import { router } from 'expo-router';
import { account } from '@/data/account';
import { admin, invited, onTour, openApp, press } from './phone';

const cached = async () =>
  JSON.stringify(await (await openDatabaseAsync('')).getAllAsync('select entry from journal', []));

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue(true);
  // A tablet: it can mail, and cannot call.
  Linking.canOpenURL.mockImplementation(async (url) => url !== 'tel:');
});

test('a phone is told its server, joins by link, and keeps the token in the keychain and the tour in SQLite', async () => {
  const { secret, serverUrl } = await invited();
  openApp(`/link#${secret}`);
  fireEvent.changeText(
    await screen.findByLabelText('Server address'),
    serverUrl.replace('http://', ''),
  );
  await press('Continue');
  await press('Join as Maya Example');
  await screen.findByText('Room 215');

  const token = await getItemAsync('sign-in-token');
  expect(token.split('.')).toHaveLength(3);
  await waitFor(async () => expect(await cached()).toContain('La Soierie'));
  expect(await cached()).not.toContain(token);
});

test('a link that names its server needs no typing, and one for another server is not followed', async () => {
  const { secret, serverUrl } = await invited();
  account.setServer('');
  openApp(appLink(personalLink(serverUrl, secret)).replace('tto:/', ''));
  await press('Join as Maya Example');
  await screen.findByText('Room 215');
  router.navigate('/join?server=https%3A%2F%2Fother.example&code=ABCDEF');
  await screen.findByText('This link is for another server');
});

test('a long press copies, and Navigate hands the venue to the system’s maps, as it changes live', async () => {
  const { tourId, rows } = await onTour();
  fireEvent(await screen.findByText('21 quai des Fileuses, Lyon'), 'longPress');
  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenLastCalledWith('21 quai des Fileuses, Lyon');

  const venue = rows.all('place').find(({ name }) => name === 'La Soierie');
  await admin.run(tourId, 'place.save', {
    place: { ...venue, name: 'Rock & Roll (B)', lat: 48.85, lng: 2.35, precision: 'exact' },
  });
  await press('Navigate to Rock & Roll (B)');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    {
      ios: 'https://maps.apple.com/?ll=48.85,2.35&q=Rock%20%26%20Roll%20%28B%29',
      android: 'geo:0,0?q=48.85,2.35(Rock%20%26%20Roll%20%28B%29)',
    }[Platform.OS],
  );
});

test('an admin adds an item from the day', async () => {
  const { tourId } = await onTour('', 'admin');
  await press('Add item', 'link');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Photo call');
  fireEvent.changeText(screen.getByLabelText('Start'), '16h45');
  await press('Save');
  await screen.findByRole('link', { name: /Photo call/ });
  expect((await admin.rows(tourId)).all('scheduleItem')).toContainEqual(
    expect.objectContaining({ title: 'Photo call', start: '16:45' }),
  );
});

test('contacts follow what the device can do', async () => {
  await onTour('contacts');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Call Inès Fictive' })).toBeDisabled(),
  );
  await press('SMS Inès Fictive');
  expect(sendSMSAsync).toHaveBeenLastCalledWith(['+33639980102'], '');
  await press('Email Inès Fictive');
  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:drums@example.org');
});
