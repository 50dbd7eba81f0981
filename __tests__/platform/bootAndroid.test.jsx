import { describeBoot } from './support/describeBoot';
import { createAndroidRow } from './support/fakeMediaModule';

describeBoot({ os: 'android', version: 34, createRow: createAndroidRow });
