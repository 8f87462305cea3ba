import { format } from 'date-fns';

import type { SeededRandom } from './random';

export const KB = 1024;
export const MB = 1024 * KB;
export const GB = 1024 * MB;

/** Files that an app names by a pattern. */
export interface FileSeries {
  fileCount: number;
  sizeRange: readonly [number, number];
  maxAgeInDays: number;
  getPath: (modifiedAt: number, random: SeededRandom) => string;
}

const WHATSAPP = 'Android/media/com.whatsapp/WhatsApp';
const APP_NAMES = ['Chrome', 'Maps', 'Messages', 'WhatsApp', 'Calendar', 'Wallet', 'Weather'];
const DOWNLOAD_TOPICS = [
  'boarding-pass',
  'ticket',
  'menu',
  'manual',
  'timetable',
  'receipt',
  'order-confirmation',
  'price-list',
  'application-form',
  'report',
  'brochure',
  'statement',
];
const WORK_TOPICS = [
  'Roadmap',
  'Budget',
  'Meeting notes',
  'Quarterly report',
  'Proposal',
  'Design review',
  'Timesheet',
  'Launch plan',
  'Expense report',
];
const TRIP_NAMES = ['Lisbon', 'Dolomites', 'Kyoto', 'Coast road', 'Garden'];

const formatDay = (time: number) => format(time, 'yyyyMMdd');
const formatSecond = (time: number) => format(time, 'yyyyMMdd_HHmmss');

function createWhatsAppSeries(directory: string, prefix: string, extension: string) {
  return (time: number, random: SeededRandom) =>
    `${WHATSAPP}/Media/WhatsApp ${directory}/${prefix}-${formatDay(time)}-WA00${random.getDigits(2)}.${extension}`;
}

function defineSeries(
  fileCount: number,
  sizeRange: FileSeries['sizeRange'],
  maxAgeInDays: number,
  getPath: FileSeries['getPath'],
): FileSeries {
  return { fileCount, sizeRange, maxAgeInDays, getPath };
}

export const CAMERA_PHOTOS = defineSeries(
  1150,
  [1.8 * MB, 6.5 * MB],
  900,
  (time) => `DCIM/Camera/IMG_${formatSecond(time)}.jpg`,
);

export const CAMERA_VIDEOS = defineSeries(
  64,
  [14 * MB, 320 * MB],
  900,
  (time) => `DCIM/Camera/VID_${formatSecond(time)}.mp4`,
);

export const PHONE_SERIES: readonly FileSeries[] = [
  CAMERA_PHOTOS,
  CAMERA_VIDEOS,
  defineSeries(120, [6 * KB, 30 * KB], 400, (time) => `DCIM/.thumbnails/${time}.jpg`),
  defineSeries(
    280,
    [180 * KB, 2 * MB],
    600,
    (time, random) =>
      `Pictures/Screenshots/Screenshot_${formatSecond(time)}_${random.pickItem(APP_NAMES)}.png`,
  ),
  defineSeries(
    210,
    [2 * MB, 9 * MB],
    1100,
    (_time, random) =>
      `Pictures/${random.pickItem(TRIP_NAMES)}/IMG_${random.getDigits(4)}.${random.pickItem(['jpg', 'jpg', 'heic'])}`,
  ),
  defineSeries(720, [60 * KB, 480 * KB], 700, createWhatsAppSeries('Images', 'IMG', 'jpg')),
  defineSeries(85, [2 * MB, 48 * MB], 700, createWhatsAppSeries('Video', 'VID', 'mp4')),
  defineSeries(190, [8 * KB, 420 * KB], 500, createWhatsAppSeries('Voice Notes', 'PTT', 'opus')),
  defineSeries(36, [40 * KB, 4 * MB], 500, createWhatsAppSeries('Documents', 'DOC', 'pdf')),
  defineSeries(
    6,
    [88 * MB, 96 * MB],
    8,
    (time) => `${WHATSAPP}/Databases/msgstore-${format(time, 'yyyy-MM-dd')}.db.crypt14`,
  ),
  defineSeries(
    130,
    [40 * KB, 6 * MB],
    800,
    (_time, random) =>
      `Download/${random.pickItem(DOWNLOAD_TOPICS)}-${random.getDigits(5)}.${random.pickItem(['pdf', 'pdf', 'pdf', 'docx', 'xlsx', 'zip'])}`,
  ),
  defineSeries(
    70,
    [30 * KB, 9 * MB],
    700,
    (time, random) =>
      `Documents/Work/${random.pickItem(WORK_TOPICS)} ${format(time, 'MMM yyyy')}.${random.pickItem(['docx', 'xlsx', 'pptx', 'pdf'])}`,
  ),
  defineSeries(
    40,
    [300 * KB, 2 * MB],
    700,
    (time) => `Documents/Scans/Scan_${formatSecond(time)}.jpg`,
  ),
  defineSeries(
    22,
    [900 * KB, 38 * MB],
    600,
    (time) => `Recordings/Voice memo ${format(time, 'yyyy-MM-dd HH.mm')}.m4a`,
  ),
  defineSeries(
    9,
    [20 * MB, 180 * MB],
    300,
    (time) => `Movies/Screen recordings/screen-${formatSecond(time)}.mp4`,
  ),
];
