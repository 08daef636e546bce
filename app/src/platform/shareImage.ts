import { UserFacingError } from '@tactus/core';
import { File as NativeFile, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type Svg from 'react-native-svg';

const PNG_TYPE = 'image/png';

interface SharedImage {
  pngBase64: string;
  fileName: string;
  title: string;
}

/**
 * Returns a mounted SVG as a base64 PNG. A browser draws it at `browserSize`. A phone draws it at the
 * screen's density, because iOS would pad the image to a given size instead of scaling it.
 */
export function captureSvg(svg: Svg, browserSize: { width: number; height: number }): Promise<string> {
  return new Promise((resolve) => svg.toDataURL(resolve, Platform.OS === 'web' ? browserSize : undefined));
}

async function shareOnPhone({ pngBase64, fileName, title }: SharedImage): Promise<void> {
  if (!(await isAvailableAsync())) throw new UserFacingError("This device can't share files.");
  const file = new NativeFile(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(pngBase64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: PNG_TYPE, UTI: 'public.png', dialogTitle: title });
}

async function shareInBrowser({ pngBase64, fileName, title }: SharedImage): Promise<void> {
  const dataUrl = `data:${PNG_TYPE};base64,${pngBase64}`;
  const response = await fetch(dataUrl);
  const files = [new File([await response.blob()], fileName, { type: PNG_TYPE })];
  if (!navigator.canShare?.({ files })) {
    Object.assign(document.createElement('a'), { href: dataUrl, download: fileName }).click();
    return;
  }
  await navigator.share({ files, title }).catch((error: Error) => {
    // The browser reports a dismissed share sheet as an AbortError.
    if (error.name !== 'AbortError') throw error;
  });
}

/** Opens the system's share sheet. A browser that cannot share files downloads the image. */
export const shareImage = Platform.OS === 'web' ? shareInBrowser : shareOnPhone;
