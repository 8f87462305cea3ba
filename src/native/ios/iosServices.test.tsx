import { createEntry, createIosDevice } from '@test/native/devices';

import { createThumbnails } from '../thumbnails';
import { createIosServices } from './iosServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));

test.each([
  [false, 'file:///var/Photos/a.jpg'],
  [true, null],
])('an image whose isDataless is %s has the thumbnail URI %s', async (isDataless, expectedUri) => {
  const { fileAccess, pickRoot } = createIosDevice();
  const entry = { ...createEntry(await pickRoot('/var/Photos'), 'a.jpg'), kind: 'image' };
  fileAccess.isDataless.mockReturnValue(isDataless);
  expect(createThumbnails(createIosServices(fileAccess)).getThumbnailUri(entry)).toBe(expectedUri);
});
