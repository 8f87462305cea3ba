import { format, getYear, subMonths } from 'date-fns';

import { CAMERA_PHOTOS, CAMERA_VIDEOS, KB, MB, PHONE_SERIES, type FileSeries } from './fileSeries';
import {
  ALBUM_NAMES,
  CLOUD_FILES,
  DRIVE_FILES,
  INVOICE_TOPICS,
  PHONE_FILES,
  TAX_PAPERS,
  TRACK_TITLES,
  type NamedFile,
} from './namedFiles';
import { SeededRandom } from './random';

const DAY_MS = 86_400_000;
const INVOICE_MONTH_COUNT = 24;
const TAX_YEAR_COUNT = 4;
const LARGE_PHONE_FILE_COUNT = 200_000;
const LARGE_PHONE_SCALE = 25;
const PACKAGE_FILE_COUNT = 40;
const SOURCE_WORDS = [
  'index',
  'config',
  'utils',
  'parser',
  'client',
  'server',
  'model',
  'view',
  'router',
  'cache',
  'stream',
  'theme',
  'report',
  'layout',
  'worker',
];

export interface SampleFile {
  relativePath: string;
  size: number;
  modifiedAt: number;
}

/** Collects files by path, so that a repeated random name counts once. */
class SampleBuilder {
  readonly files = new Map<string, SampleFile>();
  readonly random: SeededRandom;

  constructor(
    readonly now: number,
    seed: number,
  ) {
    this.random = new SeededRandom(seed);
  }

  addFile(relativePath: string, size: number, modifiedAt: number): void {
    this.files.set(relativePath, {
      relativePath,
      size: Math.round(size),
      modifiedAt: Math.round(modifiedAt),
    });
  }

  addNamedFiles(files: readonly NamedFile[]): void {
    for (const [path, size, ageInDays] of files) this.addFile(path, size, this.getTime(ageInDays));
  }

  /** Recent dates are more likely than old ones, as on a phone in use. */
  addSeries({ fileCount, sizeRange, maxAgeInDays, getPath }: FileSeries, scale = 1): void {
    for (let index = 0; index < fileCount * scale; index++) {
      const modifiedAt = this.getTime(0.05 + maxAgeInDays * this.random.getFraction() ** 1.15);
      const size = this.random.getInteger(...sizeRange);
      this.addFile(getPath(modifiedAt, this.random), size, modifiedAt);
    }
  }

  getTime(ageInDays: number): number {
    return Math.round(this.now - ageInDays * DAY_MS);
  }

  getFiles(): SampleFile[] {
    return [...this.files.values()];
  }
}

function addInvoices(builder: SampleBuilder): void {
  for (let monthCount = 1; monthCount <= INVOICE_MONTH_COUNT; monthCount++) {
    INVOICE_TOPICS.forEach((topic, index) => {
      const date = subMonths(builder.now, monthCount).setDate(3 + index * 9);
      const name = `${topic} invoice ${format(date, 'yyyy-MM')}.pdf`;
      const size = builder.random.getInteger(60 * KB, 340 * KB);
      builder.addFile(`Documents/Invoices/${getYear(date)}/${name}`, size, date);
    });
  }
}

function addTaxPapers(builder: SampleBuilder): void {
  for (let yearCount = 1; yearCount <= TAX_YEAR_COUNT; yearCount++) {
    const year = getYear(builder.now) - yearCount - 1;
    for (const title of TAX_PAPERS) {
      const date = new Date(year + 1, 2, builder.random.getInteger(1, 80), 18).getTime();
      const size = builder.random.getInteger(120 * KB, 2 * MB);
      builder.addFile(`Documents/Tax/${year}/${title} ${year}.pdf`, size, date);
    }
  }
}

function addMusic(builder: SampleBuilder): void {
  const { random } = builder;
  for (const album of ALBUM_NAMES) {
    const date = builder.getTime(random.getInteger(30, 1200));
    const extension = random.pickItem(['mp3', 'mp3', 'm4a', 'flac']);
    builder.addFile(`Music/${album}/cover.jpg`, random.getInteger(90 * KB, 400 * KB), date);
    TRACK_TITLES.filter(() => random.getFraction() < 0.8).forEach((title, index) => {
      const name = `${String(index + 1).padStart(2, '0')} ${title}.${extension}`;
      builder.addFile(`Music/${album}/${name}`, random.getInteger(4 * MB, 14 * MB), date);
    });
  }
}

function addSourceTrees(builder: SampleBuilder, totalFileCount: number): void {
  const { random } = builder;
  for (let index = 0; builder.files.size < totalFileCount; index++) {
    const packageNumber = Math.floor(index / PACKAGE_FILE_COUNT);
    const directory = `Projects/project-${packageNumber % 60}/packages/package-${packageNumber}`;
    const extension = random.pickItem(['ts', 'js', 'json', 'md', 'css']);
    const name = `${random.pickItem(SOURCE_WORDS)}-${random.pickItem(SOURCE_WORDS)}.${extension}`;
    const modifiedAt = builder.getTime(1 + random.getFraction() * 1500);
    builder.addFile(`${directory}/${name}`, random.getInteger(200, 80 * KB), modifiedAt);
  }
}

function buildPhone(now: number, scale: number): SampleBuilder {
  const builder = new SampleBuilder(now, 1);
  builder.addNamedFiles(PHONE_FILES);
  addInvoices(builder);
  addTaxPapers(builder);
  addMusic(builder);
  for (const series of PHONE_SERIES) builder.addSeries(series, scale);
  return builder;
}

export function createPhoneFiles(now: number): SampleFile[] {
  return buildPhone(now, 1).getFiles();
}

export function createLargePhoneFiles(now: number): SampleFile[] {
  const builder = buildPhone(now, LARGE_PHONE_SCALE);
  // Without hidden files and package contents, the default settings index exactly the total.
  for (const path of builder.files.keys())
    if (/\/\.|\.bundle\//.test(path)) builder.files.delete(path);
  addSourceTrees(builder, LARGE_PHONE_FILE_COUNT);
  return builder.getFiles();
}

export function createDriveFiles(now: number): SampleFile[] {
  const builder = new SampleBuilder(now, 2);
  builder.addNamedFiles(DRIVE_FILES);
  builder.addSeries(CAMERA_PHOTOS, 0.2);
  builder.addSeries(CAMERA_VIDEOS, 0.2);
  return builder.getFiles();
}

export function createCloudFiles(now: number): SampleFile[] {
  const builder = new SampleBuilder(now, 3);
  builder.addNamedFiles(CLOUD_FILES);
  return builder.getFiles();
}
