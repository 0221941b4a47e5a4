import { parseCoordinateInput } from './coordinateInput';

const EXPECTED_POINT = { lat: expect.closeTo(45.5312, 4), lng: expect.closeTo(-122.6792, 4) };

it.each([
  '45.5312, -122.6792',
  ' (45.5312,-122.6792)\n',
  '45.5312\t−122.6792',
  '４５．５３１２，－１２２．６７９２',
  '45,5312, -122,6792',
  '45,5312; -122,6792',
  '45,5312,-122,6792',
  '45.5312° N, 122.6792° W',
  '122.6792W 45.5312N',
  `45°31'52.3"N 122°40'45.1"W`,
  '45º 31′ 52,3″ n, 122º 40′ 45,1″ w',
  '45°31’52.3” -122°40’45.1”',
  `N 45° 31.872' W 122° 40.752'`,
  'Longitude: -122.6792 Latitude: 45.5312',
  'https://www.google.com/maps/place/Tower/@45.1,-122.1,17z/data=!3m1!4b1!8m2!3d45.5312!4d-122.6792',
  'https://www.google.co.uk/maps/@45.5312,-122.6792,15z',
  'https://www.google.com/maps/search/45.5312,+-122.6792?entry=tts',
  'Gate 2 is here: https://maps.google.com/?q=45.5312%2C-122.6792 thanks',
  'https://maps.apple.com/?ll=45.5312,-122.6792&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=45.5312,-122.6792',
  'https://www.openstreetmap.org/?mlat=45.5312&mlon=-122.6792#map=12/45.1/-122.1',
  'https://www.openstreetmap.org/#map=17/45.5312/-122.6792',
  'https://waze.com/ul?ll=45.5312%2C-122.6792&navigate=yes',
  'https://www.bing.com/maps?cp=45.5312%7E-122.6792&lvl=16',
  'geo:45.5312,-122.6792;u=10',
  'geo:0,0?q=45.5312,-122.6792(Site)',
])('reads %j', (input) => {
  expect(parseCoordinateInput(input)).toEqual({ coordinates: EXPECTED_POINT });
});

it('keeps the sign of an angle under one degree', () => {
  expect(parseCoordinateInput(`51°30' -0°30'`).coordinates).toEqual({ lat: 51.5, lng: -0.5 });
});

it.each([
  '',
  '45.5312',
  '45,5312',
  '12 Canal Road',
  '1 2 3 4',
  '45.5 N 122.6 S',
  `45°61'N 122°40'W`,
  '48.1 N 11.5 O',
])('asks for a latitude and a longitude for %j', (input) => {
  expect(parseCoordinateInput(input).error).toMatch(/^Enter a latitude/);
});

it('explains the order when the longitude comes first', () => {
  expect(parseCoordinateInput('-122.6792, 45.5312').error).toMatch(/^Latitude comes first/);
});

it.each([
  'https://maps.app.goo.gl/Xy12abC',
  'https://www.google.com/maps/dir/A/B/@45.1,-122.1,12z',
  'https://yandex.com/maps/?ll=37.62,55.75',
  'geo:0,0?q=Canal+Road',
])('takes no point from %s', (link) => {
  expect(parseCoordinateInput(link).error).toMatch(/^This link/);
});
