import type { RenderRequest } from '@tactus/viewer/protocol';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { runRender } from '../offline/pageImages';
import { convertToDataUrl } from '../platform/dataUrls';
import { createStyles, RADIUS, useIsDark } from '../theme';
import { viewer } from '../viewer/viewerClient';
import type { UploadItem } from './uploadQueue';

const PREVIEW_WIDTH_PX = 640;

function renderPreview(request: RenderRequest, signal: AbortSignal): Promise<string | null> {
  return runRender(async () => (signal.aborted ? null : convertToDataUrl(await viewer.renderPage(request))));
}

/** The top of a picked file's page, where the name of a part is printed. */
export function PagePreview({ item, pageNumber }: { item: UploadItem; pageNumber: number }) {
  const styles = useStyles();
  const pageIndex = pageNumber - 1;
  const request = {
    fileUri: item.file.uri,
    pageIndex,
    rotation: item.pageRotations[pageIndex] ?? 0,
    widthPx: PREVIEW_WIDTH_PX,
    isInverted: useIsDark(),
  };
  const { data: uri } = useQuery({
    queryKey: ['pagePreview', request],
    queryFn: ({ signal }) => renderPreview(request, signal),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <Image
      accessibilityLabel={`Top of page ${pageNumber}`}
      source={uri}
      contentPosition="top"
      cachePolicy="none"
      style={styles.preview}
    />
  );
}

const useStyles = createStyles((palette) => ({
  preview: {
    aspectRatio: 3,
    marginBottom: 10,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.paper,
  },
}));
