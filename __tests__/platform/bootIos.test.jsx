import { describeBoot } from './support/describeBoot';
import { createIosRow } from './support/fakeMediaModule';

describeBoot({ os: 'ios', version: '18.0', createRow: createIosRow });
