import { VOLUME_PATHS } from '../../device/volumePaths';
import type { PreviewSession } from '../../driver/previewSession';
import type { Scene } from '../scene';

const MEGABYTE = 1024 ** 2;
const ARCHIVE_PATH = `${VOLUME_PATHS.samplePhone}/Archive`;

async function openStorage(preview: PreviewSession, scrollOffset = 0): Promise<void> {
  await preview.pressButton('Storage');
  await preview.page.getByText(/indexed files?$/).hover();
  await preview.page.mouse.wheel(0, scrollOffset);
}

export default [
  { name: 'storage-kinds', arrange: (preview) => openStorage(preview) },
  { name: 'storage-directories', arrange: (preview) => openStorage(preview, 460) },
  { name: 'storage-files', arrange: (preview) => openStorage(preview, 3000) },
  {
    name: 'storage-long-names',
    rootPath: null,
    async arrange(preview) {
      const paths = [
        'Recordings from the summer music festival, second weekend/Main stage and interviews/Closing concert, filmed from the back of the hall (full length).mp4',
        '京都旅行の写真と動画/桜と富士山のタイムラプス動画、最終版その二.mov',
        'صور العطلة الصيفية/تقرير المبيعات السنوي النهائي.pdf',
      ];
      for (const [index, path] of paths.entries()) {
        await preview.device.createFile(`${ARCHIVE_PATH}/${path}`, (900 - 350 * index) * MEGABYTE);
      }
      await preview.indexDirectory(ARCHIVE_PATH);
      await openStorage(preview, 3000);
    },
  },
  {
    name: 'storage-empty',
    rootPath: null,
    async arrange(preview) {
      await preview.device.createFile(`${ARCHIVE_PATH}/notes.txt`, 0);
      await preview.indexDirectory(ARCHIVE_PATH);
      await preview.pressButton('Storage');
    },
  },
] satisfies Scene[];
