import Share from 'react-native-share';
import { createNativeShareSheet } from '../../src/platform/nativeShareSheet';

jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true })),
}));

const PHOTO = { path: '/cache/left ear.jpg', mimeType: 'image/jpeg' };
const VIDEO = { path: '/cache/right.mp4', mimeType: 'video/mp4' };
const shareSheet = createNativeShareSheet();

it('shares one file as a single URL', async () => {
  await shareSheet.shareFiles([PHOTO]);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/left%20ear.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

it('shares files of different types with the wildcard type', async () => {
  await shareSheet.shareFiles([PHOTO, VIDEO]);

  expect(Share.open).toHaveBeenLastCalledWith({
    urls: ['file:///cache/left%20ear.jpg', 'file:///cache/right.mp4'],
    type: '*/*',
    failOnCancel: false,
  });
});

it('reports a dismissed sheet as cancelled', async () => {
  jest
    .mocked(Share.open)
    .mockResolvedValueOnce({ success: false, message: '' });

  expect(await shareSheet.shareFiles([PHOTO])).toBe('cancelled');
});
