import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADII, usePalette, type TintedRole } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';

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

interface FileTileProps {
  kind: keyof typeof KIND_APPEARANCES;
  size?: number;
  thumbnailUri?: string | null;
  /** Part of the thumbnail's cache key, so that an edited file is drawn again. */
  modifiedAt?: number;
}

/** The kind's icon on its tint, covered by the thumbnail once that has loaded. */
export function FileTile({ kind, size = 40, thumbnailUri, modifiedAt = 0 }: FileTileProps) {
  const palette = usePalette();
  const { icon, color } = KIND_APPEARANCES[kind];
  const cacheKey = `${thumbnailUri}@${modifiedAt}`;

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: size > 64 ? CORNER_RADII.block : CORNER_RADII.tile,
        backgroundColor: palette[`${color}Tint`],
      }}
    >
      <AppIcon name={icon} size={Math.round(8 + size * 0.3)} color={color} />
      {thumbnailUri ? (
        <Image
          source={{ uri: thumbnailUri, cacheKey }}
          recyclingKey={cacheKey}
          cachePolicy="memory"
          autoplay={false}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {thumbnailUri && kind === 'video' ? (
        <View className="absolute bottom-1 start-1 h-4 w-4 items-center justify-center rounded-full bg-container">
          <AppIcon name="play" size={9} color="foreground" />
        </View>
      ) : null}
    </View>
  );
}
