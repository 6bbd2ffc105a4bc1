import { buildGeoLink, buildIosMapLinks } from './mapLinks';

it('writes five decimals with decimal points in the geo link', () => {
  expect(buildGeoLink(48.1, -11.5)).toBe(
    'geo:48.10000,-11.50000?q=48.10000,-11.50000',
  );
});

it('lists offline map apps first and Apple Maps last on iOS', () => {
  expect(buildIosMapLinks(48.1, -11.5)).toEqual([
    'om://map?v=1&ll=48.10000,-11.50000',
    'osmandmaps://?lat=48.10000&lon=-11.50000',
    'geo:48.10000,-11.50000?q=48.10000,-11.50000',
    'comgooglemaps://?q=48.10000,-11.50000',
    'maps://?ll=48.10000,-11.50000',
  ]);
});
