import * as z from 'zod/mini';

import type { Task } from '@/lib/task';

import type { NumberColumn } from '../typedArrays';
import type { SnapshotPart } from '../types';

const MANIFEST_KEY = 'manifest';
/** Increase it with any change to the stored data, to `foldText`, `createSortKey` or the kinds. */
const FORMAT_VERSION = 1;
const PART_BYTE_COUNT = 256 * 1024;
/** Samples of a full part are 257 bytes apart, so one falls into any damaged disk sector. */
const CHECKSUM_SAMPLE_COUNT = 1024;

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  checksums: z.array(z.tuple([z.string(), z.number()])),
  checksum: z.number(),
});

/** Covers the length and a sample: reading every byte would take longer than the whole launch. */
function computeChecksum(data: string | Uint8Array): number {
  const { length } = data;
  // An odd stride visits every byte position of the numbers in a column.
  const stride = Math.floor(length / CHECKSUM_SAMPLE_COUNT) | 1;
  let checksum = length;
  for (let index = 0; index < length; index += stride) {
    const value = typeof data === 'string' ? data.charCodeAt(index) : data[index]!;
    checksum = (checksum * 31 + value) | 0;
  }
  return checksum;
}

/** Stores each named section as the parts `section/0`, `section/1` and so on. */
export class PartWriter {
  private readonly parts: SnapshotPart[] = [];
  private readonly checksums: [string, number][] = [];
  private readonly partCounts = new Map<string, number>();

  appendPart(section: string, data: SnapshotPart['data']): void {
    const partIndex = this.partCounts.get(section) ?? 0;
    this.partCounts.set(section, partIndex + 1);
    const key = `${section}/${partIndex}`;
    this.parts.push({ key, data });
    this.checksums.push([key, computeChecksum(data)]);
  }

  *appendColumn(section: string, column: NumberColumn): Task<void> {
    const bytes = new Uint8Array(column.buffer, column.byteOffset, column.byteLength);
    for (let start = 0; start < bytes.length; start += PART_BYTE_COUNT) {
      this.appendPart(section, bytes.slice(start, start + PART_BYTE_COUNT));
      yield;
    }
  }

  *appendList(section: string, items: readonly unknown[], itemsPerPart = 1024): Task<void> {
    for (let start = 0; start < items.length; start += itemsPerPart) {
      this.appendPart(section, JSON.stringify(items.slice(start, start + itemsPerPart)));
      yield;
    }
  }

  finishParts(): SnapshotPart[] {
    const { checksums } = this;
    const checksum = computeChecksum(JSON.stringify(checksums));
    const data = JSON.stringify({ formatVersion: FORMAT_VERSION, checksums, checksum });
    return [{ key: MANIFEST_KEY, data }, ...this.parts];
  }
}

function parseManifest(data: SnapshotPart['data'] | undefined): [string, number][] | null {
  if (typeof data !== 'string') return null;
  try {
    const manifest = manifestSchema.safeParse(JSON.parse(data)).data;
    const isIntact =
      manifest && manifest.checksum === computeChecksum(JSON.stringify(manifest.checksums));
    return isIntact ? manifest.checksums : null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

export class PartReader {
  private constructor(private readonly dataBySection: Map<string, SnapshotPart['data'][]>) {}

  /** Returns null if a part is missing or damaged, or if the format is another version's. */
  static *openParts(parts: readonly SnapshotPart[]): Task<PartReader | null> {
    const dataByKey = new Map(parts.map(({ key, data }) => [key, data]));
    const checksums = parseManifest(dataByKey.get(MANIFEST_KEY));
    if (checksums === null) return null;
    const dataBySection = new Map<string, SnapshotPart['data'][]>();
    for (const [key, checksum] of checksums) {
      const data = dataByKey.get(key);
      if (data === undefined || computeChecksum(data) !== checksum) return null;
      const section = key.slice(0, key.lastIndexOf('/'));
      dataBySection.set(section, [...(dataBySection.get(section) ?? []), data]);
      yield;
    }
    return new PartReader(dataBySection);
  }

  readTexts(section: string): string[] {
    return (this.dataBySection.get(section) ?? []).filter((data) => typeof data === 'string');
  }

  *readBuffer(section: string): Task<ArrayBuffer> {
    const chunks = (this.dataBySection.get(section) ?? []).filter(
      (data) => typeof data !== 'string',
    );
    const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
    for (const [index, chunk] of chunks.entries()) {
      bytes.set(chunk, index * PART_BYTE_COUNT);
      yield;
    }
    return bytes.buffer;
  }

  /** `Item` is the type that `appendList` was given for `section`. */
  *readList<Item>(section: string): Task<Item[]> {
    const chunks: Item[][] = [];
    for (const text of this.readTexts(section)) {
      chunks.push(JSON.parse(text));
      yield;
    }
    return ([] as Item[]).concat(...chunks);
  }
}
