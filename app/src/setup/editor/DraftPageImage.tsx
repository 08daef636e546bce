import { ActivityIndicator, Image, StyleSheet } from 'react-native';

import { usePageImage, type PageImageRequest } from '../../offline/pageImages';
import { useIsDark, usePalette } from '../../theme';

type ImageRequest = Omit<PageImageRequest, 'isInverted'>;

export function useDraftPageImage(request: ImageRequest) {
  return usePageImage({ ...request, isInverted: useIsDark() });
}

/** Fills its parent with a page. The parent supplies the accessibility label. */
export function DraftPageImage(request: ImageRequest) {
  const { data: uri, isPending } = useDraftPageImage(request);
  const { link } = usePalette();
  if (!uri)
    return (
      <ActivityIndicator aria-hidden animating={isPending} color={link} style={StyleSheet.absoluteFill} />
    );
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode="contain"
      resizeMethod="none"
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
}
