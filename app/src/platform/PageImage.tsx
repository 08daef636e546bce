import { Image as ExpoImage } from 'expo-image';
import { Image, Platform } from 'react-native';

/** Room for seven decoded A4 pages. expo-image's memory cache has no limit by default. */
const IOS_MEMORY_CACHE_BYTES = 128 * 1024 * 1024;

if (Platform.OS === 'ios') ExpoImage.configureCache({ maxMemoryCost: IOS_MEMORY_CACHE_BYTES });

interface PageImageProps {
  uri: string;
  label: string;
  style: { position: 'absolute'; left: number; top: number; width: number; height: number };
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

function AndroidPageImage({ uri, label, ...imageProps }: PageImageProps) {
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

/** react-native-web's `Image` renders three times and forces a layout on mount, and is blank while `uri` changes. */
function BrowserPageImage({ uri, label, style, onLoadEnd = () => {} }: PageImageProps) {
  return (
    <img
      src={uri}
      alt={label}
      style={{ ...style, pointerEvents: 'none' }}
      onLoad={({ currentTarget }) => void currentTarget.decode().then(onLoadEnd, onLoadEnd)}
      onError={onLoadEnd}
    />
  );
}

/**
 * Stretches a page image over its frame. All views of one `uri` share a full-size bitmap, so that the slices
 * of line view do not multiply its memory and zooming does not blur it.
 */
export const PageImage = Platform.select({
  ios: IosPageImage,
  android: AndroidPageImage,
  default: BrowserPageImage,
});

/** Loads a page image into memory, so that a `PageImage` shows it in its first frame. */
export async function preloadPageImage(uri: string): Promise<void> {
  await (Platform.OS === 'ios' ? ExpoImage.prefetch(uri, 'memory') : Image.prefetch(uri));
}
