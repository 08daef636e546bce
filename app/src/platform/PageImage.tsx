import { Image as ExpoImage } from 'expo-image';
import { Image, Platform, type ImageStyle, type StyleProp } from 'react-native';

/** Room for seven decoded A4 pages. expo-image's memory cache has no limit by default. */
const IOS_MEMORY_CACHE_BYTES = 128 * 1024 * 1024;

if (Platform.OS === 'ios') ExpoImage.configureCache({ maxMemoryCost: IOS_MEMORY_CACHE_BYTES });

interface PageImageProps {
  uri: string;
  label: string;
  style: StyleProp<ImageStyle>;
  /** Called when the image has loaded or failed to load. */
  onLoadEnd?: () => void;
}

/** React Native's `Image` on iOS decodes a separate bitmap for each view, at no more than the view's size. */
function IosPageImage({ uri, label, ...imageProps }: PageImageProps) {
  return (
    <ExpoImage
      accessibilityLabel={label}
      source={{ uri }}
      contentFit="fill"
      cachePolicy="memory"
      allowDownscaling={false}
      {...imageProps}
    />
  );
}

function DefaultPageImage({ uri, label, ...imageProps }: PageImageProps) {
  return (
    <Image
      aria-label={label}
      source={{ uri }}
      fadeDuration={0}
      resizeMode="stretch"
      resizeMethod="none"
      {...imageProps}
    />
  );
}

/**
 * Stretches a page image over its frame. All views of one `uri` share a full-size bitmap, so that the slices
 * of line view do not multiply its memory and zooming does not blur it.
 */
export const PageImage = Platform.OS === 'ios' ? IosPageImage : DefaultPageImage;

/** Loads a page image into memory, so that a `PageImage` shows it in its first frame. */
export async function preloadPageImage(uri: string): Promise<void> {
  await (Platform.OS === 'ios' ? ExpoImage.prefetch(uri, 'memory') : Image.prefetch(uri));
}
