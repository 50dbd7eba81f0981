import { listLicenses } from '../scripts/listLicenses';
import licenses from '../src/screens/licenses/licenses.json';

it('lists the licence of each dependency (update with node scripts/listLicenses.js)', () => {
  expect(licenses).toEqual(listLicenses());
});
