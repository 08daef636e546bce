import { useEffect } from 'react';

const { PageImage: ActualPageImage } = jest.requireActual('../../../app/src/platform/PageImage');

export const preloadPageImage = jest.fn(async () => {});

/** Adds the load event that a native image view sends and its jest double does not. */
export function PageImage({ onLoadEnd, ...props }) {
  useEffect(() => {
    onLoadEnd?.();
  }, [onLoadEnd, props.uri]);
  return <ActualPageImage {...props} />;
}
