import { launchImageLibrary } from 'react-native-image-picker';
import { createNativePhotoLibrary } from '../../src/platform/nativePhotoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const launchPicker = jest.mocked(launchImageLibrary);
const library = createNativePhotoLibrary();
const VIDEO = { uri: 'file:///tmp/left%20ear.mov', type: 'video/quicktime' };

it.each([
  ['2027-01-10T19:20:00.000+0100', '2027-01-10T18:20:00.000Z'],
  ['1904-01-01T00:00:00.000+0000', null],
  [undefined, null],
])('reads the timestamp %s as %s', async (timestamp, capturedAt) => {
  launchPicker.mockResolvedValueOnce({ assets: [{ ...VIDEO, timestamp }] });

  expect(await library.pickMedia()).toEqual([
    {
      path: '/tmp/left ear.mov',
      fileName: 'left ear.mov',
      type: 'video',
      capturedAt,
    },
  ]);
});

it('still imports when access to the whole library is refused', async () => {
  launchPicker.mockImplementation(async ({ includeExtra }) =>
    includeExtra ? { errorCode: 'permission' } : { assets: [VIDEO] },
  );

  expect(await library.pickMedia()).toHaveLength(1);
});

it('returns nothing when the user cancels', async () => {
  launchPicker.mockResolvedValueOnce({ didCancel: true });

  expect(await library.pickMedia()).toEqual([]);
});

it('rejects when the picker fails', async () => {
  launchPicker.mockResolvedValueOnce({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(library.pickMedia()).rejects.toThrow('Unsupported file type');
});
