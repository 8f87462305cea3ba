import type { IndexVolume } from '../types';

/** The only item of the section `header`. */
export interface SnapshotHeader {
  rowCount: number;
  volumes: { volume: IndexVolume; fileCount: number }[];
  substringTexts: string[];
  substringBlockCount: number;
  sampledRowCount: number;
}

/** The texts of this many blocks of names make one part. */
export const BLOCKS_PER_PART = 256;
