jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const DATA_URI = 'data:image/png;base64,AAAA';
const VIEW_TAG = 7;

it.each([
  ['ios', '18.0', { urls: [DATA_URI], filenames: ['Verso.png'] }],
  [
    'android',
    35,
    { url: DATA_URI, filename: 'Verso', useInternalStorage: true },
  ],
])(
  'hands a captured PNG to the %s share sheet, and resolves on cancel',
  async (os, version, expectedOptions) => {
    jest.resetModules();
    require('./support/fakeMediaModule').setPlatform(os, version);
    const { NativeModules, PermissionsAndroid } = require('react-native');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    const captureRef = jest.fn(async () => DATA_URI);
    const open = jest.fn(async () => ({ success: false, message: 'CANCELED' }));
    Object.assign(NativeModules, {
      RNViewShot: { captureRef },
      RNShare: {
        getConstants: () => ({}),
        isBase64File: async () => true,
        open,
      },
    });
    const { createSharing } = require('../../src/platform/createSharing');

    await createSharing().shareImage({ title: 'AC/DC', view: VIEW_TAG });

    expect(captureRef).toHaveBeenCalledWith(
      VIEW_TAG,
      expect.objectContaining({ format: 'png', result: 'data-uri' }),
    );
    expect(open).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
  },
);
