import type { IndexedEntry } from '@/model/fileEntry';
import { FILE_KINDS, getExtension, getFileKind, type FileKind } from '@/model/fileKind';
import { foldText, isSimpleText } from '@/query';

import { Bitset } from './bitset';
import { NameColumn } from './nameColumn';
import { ensureLength } from './typedArrays';

/** Below every size, so that an unknown size sorts first. */
export const UNKNOWN_SIZE = -1;
/** Stands for the time 0. Below every time, also one before 1970, so that it sorts first. */
export const UNKNOWN_TIME = -Number.MAX_SAFE_INTEGER;

const DIRECTORY_KIND_ID = FILE_KINDS.indexOf('directory');

/** The entries, one column per field. Rows are only appended; a removed row keeps its values. */
export class EntryTable {
  rowCount = 0;
  names = new NameColumn();
  foldedNames = new NameColumn();
  sizes: Float64Array = new Float64Array(0);
  modifiedTimes: Float64Array = new Float64Array(0);
  directoryIds: Uint32Array = new Uint32Array(0);
  kindIds: Uint8Array = new Uint8Array(0);
  extensionIds: Uint32Array = new Uint32Array(0);
  readonly extensions: string[] = [];
  rowsByKindId = FILE_KINDS.map(() => Bitset.createEmpty());
  placeholderRows = Bitset.createEmpty();
  nonSimpleNameRows = Bitset.createEmpty();
  /** Sparse: most providers derive the id from the path. */
  documentIdsByRow: (string | null)[] = [];
  private readonly idsByExtension = new Map<string, number>();

  appendEntry(directoryId: number, entry: IndexedEntry): number {
    const row = this.rowCount++;
    if (row >= this.kindIds.length) this.growColumns();
    const { name, isDirectory } = entry;
    const kindId = FILE_KINDS.indexOf(getFileKind(name, isDirectory));
    this.names.appendName(name);
    this.foldedNames.appendName(foldText(name));
    if (!isSimpleText(name)) this.nonSimpleNameRows.addRow(row);
    this.directoryIds[row] = directoryId;
    this.kindIds[row] = kindId;
    this.rowsByKindId[kindId]!.addRow(row);
    this.extensionIds[row] = this.internExtension(isDirectory ? '' : getExtension(name));
    this.updateEntry(row, entry);
    return row;
  }

  /** Writes the fields that can change while the name and the type stay. */
  updateEntry(row: number, entry: IndexedEntry): void {
    this.sizes[row] = entry.isDirectory ? UNKNOWN_SIZE : (entry.size ?? UNKNOWN_SIZE);
    this.modifiedTimes[row] = entry.modifiedAt === 0 ? UNKNOWN_TIME : entry.modifiedAt;
    if (entry.isPlaceholder) this.placeholderRows.addRow(row);
    else this.placeholderRows.removeRow(row);
    if (entry.documentId !== undefined || row < this.documentIdsByRow.length) {
      this.documentIdsByRow[row] = entry.documentId ?? null;
    }
  }

  getIndexedEntry(row: number): IndexedEntry {
    const size = this.sizes[row]!;
    const modifiedTime = this.modifiedTimes[row]!;
    return {
      name: this.names.getName(row),
      isDirectory: this.isDirectoryRow(row),
      size: size === UNKNOWN_SIZE ? null : size,
      modifiedAt: modifiedTime === UNKNOWN_TIME ? 0 : modifiedTime,
      isPlaceholder: this.placeholderRows.hasRow(row),
      documentId: this.documentIdsByRow[row] ?? undefined,
    };
  }

  isDirectoryRow(row: number): boolean {
    return this.kindIds[row] === DIRECTORY_KIND_ID;
  }

  getKindRows(kind: FileKind): Bitset {
    return this.rowsByKindId[FILE_KINDS.indexOf(kind)]!;
  }

  findExtensionId(extension: string): number | undefined {
    return this.idsByExtension.get(extension);
  }

  internExtension(extension: string): number {
    let extensionId = this.idsByExtension.get(extension);
    if (extensionId === undefined) {
      extensionId = this.extensions.push(extension) - 1;
      this.idsByExtension.set(extension, extensionId);
    }
    return extensionId;
  }

  private growColumns(): void {
    this.sizes = ensureLength(this.sizes, this.rowCount);
    this.modifiedTimes = ensureLength(this.modifiedTimes, this.rowCount);
    this.directoryIds = ensureLength(this.directoryIds, this.rowCount);
    this.kindIds = ensureLength(this.kindIds, this.rowCount);
    this.extensionIds = ensureLength(this.extensionIds, this.rowCount);
  }
}
