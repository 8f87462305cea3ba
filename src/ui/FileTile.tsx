import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADII, usePalette, type TintedRole } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

export const KIND_APPEARANCES = {
  image: { icon: 'image', color: 'image' },
  video: { icon: 'videocam', color: 'video' },
  audio: { icon: 'musical-notes', color: 'audio' },
  document: { icon: 'document-text', color: 'primary' },
  archive: { icon: 'archive', color: 'archive' },
  app: { icon: 'apps', color: 'app' },
  directory: { icon: 'folder', color: 'caution' },
  other: { icon: 'document', color: 'neutral' },
} as const satisfies Record<string, { icon: IconName; color: TintedRole }>;

const DOCUMENT_ICONS: [extensions: string[], icon: IconName][] = [
  [['xls', 'xlsx', 'ods', 'csv', 'numbers'], 'stats-chart'],
  [['ppt', 'pptx', 'odp', 'key'], 'easel'],
  [['epub', 'mobi', 'azw3'], 'book'],
  [['doc', 'docx', 'odt', 'rtf', 'pages', 'txt', 'md'], 'reader'],
];

/** A larger tile has room for the extension below its icon. */
const MAX_SMALL_SIZE = 64;
const MAX_LABEL_LENGTH = 5;

interface FileTileProps {
  kind: keyof typeof KIND_APPEARANCES;
  /** In lower case, without the dot. */
  extension?: string;
  size?: number;
  thumbnailUri?: string | null;
  /** Part of the thumbnail's cache key, so that iOS draws an edited file again. */
  modifiedAt?: number;
  /** True on a tinted surface, where the tile's own tint would not show. */
  isOnTint?: boolean;
}

/** The kind's icon on its tint, covered by the thumbnail once that has loaded. */
export const FileTile = memo(function FileTile({
  kind,
  extension = '',
  size = 40,
  thumbnailUri,
  modifiedAt = 0,
  isOnTint = false,
}: FileTileProps) {
  const palette = usePalette();
  const { icon: kindIcon, color } = KIND_APPEARANCES[kind];
  const documentIcon = DOCUMENT_ICONS.find(([extensions]) => extensions.includes(extension))?.[1];
  const icon = kind === 'document' && documentIcon ? documentIcon : kindIcon;
  const isLarge = size > MAX_SMALL_SIZE;
  const cacheKey = `${thumbnailUri}@${modifiedAt}`;

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: isLarge ? CORNER_RADII.block : CORNER_RADII.tile,
        backgroundColor: isOnTint ? palette.container : palette[`${color}Tint`],
      }}
    >
      <AppIcon name={icon} size={Math.round(8 + size * 0.3)} color={color} />
      {isLarge && extension !== '' && extension.length <= MAX_LABEL_LENGTH && (
        <AppText size="micro" color={color} allowFontScaling={false} className="mt-1">
          {extension.toUpperCase()}
        </AppText>
      )}
      {thumbnailUri ? (
        <Image
          source={{ uri: thumbnailUri, cacheKey }}
          recyclingKey={cacheKey}
          cachePolicy="memory"
          autoplay={false}
          // Without it, iOS decodes and caches each photo at its full resolution.
          enforceEarlyResizing
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {thumbnailUri && kind === 'video' ? (
        <View className="absolute start-1 top-1 h-4 w-4 items-center justify-center rounded-full bg-container">
          <AppIcon name="play" size={9} color="foreground" />
        </View>
      ) : null}
    </View>
  );
});
