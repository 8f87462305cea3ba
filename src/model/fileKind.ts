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

/** Space-separated. `ts` is absent: it names TypeScript source as often as a video stream. */
const EXTENSIONS_BY_KIND: Partial<Record<FileKind, string>> = {
  image:
    'jpg jpeg jpe jfif png apng gif webp heic heif hif avif jxl jp2 bmp wbmp tif tiff svg ico ' +
    'psd xcf tga dng raw arw cr2 cr3 crw nef nrw orf pef raf rw2 sr2 srw',
  video:
    'mp4 m4v mov qt mkv webm avi 3gp 3gpp 3g2 mpg mpeg mpe m2v m2ts mts wmv asf flv f4v ogv ' +
    'vob divx rmvb hevc mxf insv lrv',
  audio:
    'mp3 m4a m4b m4p m4r aac flac alac wav aif aiff aifc caf ogg oga opus amr awb 3ga wma ape ' +
    'wv mka ac3 dsf mid midi weba',
  document:
    'pdf xps oxps doc docx docm dot dotx xls xlsx xlsm xlsb xlt xltx ppt pptx pptm pps ppsx ' +
    'pot potx odt ods odp odg odf ott ots otp pages numbers key rtf txt text md markdown rst ' +
    'tex csv tsv htm html mht mhtml epub mobi azw azw3 fb2 djvu cbr cbz eml msg ics vcf one ' +
    'wps hwp gdoc gsheet gslides',
  archive: 'zip zipx rar 7z tar gz tgz bz2 tbz tbz2 xz txz zst lz lz4 lzma z cab iso jar',
  app: 'apk apks apkm xapk aab ipa exe msi msix dmg pkg deb rpm appimage',
};

const KIND_BY_EXTENSION = new Map<string, FileKind>(
  FILE_KINDS.flatMap((kind) =>
    (EXTENSIONS_BY_KIND[kind]?.split(' ') ?? []).map((extension) => [extension, kind] as const),
  ),
);

/** Returns the lower-case text after the last dot. A leading dot, as in `.env`, starts none. */
export function getExtension(name: string): string {
  const dotIndex = name.lastIndexOf('.');
  return dotIndex > 0 ? name.slice(dotIndex + 1).toLowerCase() : '';
}

export function getFileKind(name: string, isDirectory: boolean): FileKind {
  return isDirectory ? 'directory' : (KIND_BY_EXTENSION.get(getExtension(name)) ?? 'other');
}
