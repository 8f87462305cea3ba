export const FILE_KINDS = [
  'image',
  'video',
  'audio',
  'document',
  'archive',
  'app',
  'directory',
  'other',
] as const;

export type FileKind = (typeof FILE_KINDS)[number];
