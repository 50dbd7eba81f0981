import { listLicenses } from '../scripts/listLicenses';
import packageLicenses from '../src/screens/licenses/packages.json';

it('lists the licence of each dependency (update with node scripts/listLicenses.js)', () => {
  expect(packageLicenses).toEqual(listLicenses());
});
