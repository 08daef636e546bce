import viewerPage from '@tactus/viewer/viewer.html';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { getViewerDirectory } from './nativeFiles';

export interface ViewerFrameHandle {
  postMessage(message: string): void;
  requestFocus(): void;
}

interface ViewerFrameProps {
  ref: Ref<ViewerFrameHandle>;
  onMessage: (message: string) => void;
  /** Called when the page cannot be loaded or the system has killed its process. */
  onFailure: () => void;
}

function BrowserViewerFrame({ ref, onMessage }: ViewerFrameProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, location.origin),
    requestFocus: () => frameRef.current?.focus(),
  }));

  useEffect(() => {
    const handleMessage = (event: MessageEvent<string>) => {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      src={Asset.fromModule(viewerPage).uri}
      title="Page renderer"
      allow="autoplay"
      tabIndex={-1}
    />
  );
}

/** Copies the bundled page beside the stored PDFs and returns its URI. */
async function installViewerPage(): Promise<string> {
  const asset = await Asset.fromModule(viewerPage).downloadAsync();
  const installedPage = new File(getViewerDirectory(), 'viewer.html');
  getViewerDirectory().create({ idempotent: true });
  await new File(asset.localUri ?? asset.uri).copy(installedPage, { overwrite: true });
  return installedPage.uri;
}

function NativeViewerFrame({ ref, onMessage, onFailure }: ViewerFrameProps) {
  const webViewRef = useRef<WebView>(null);
  const [pageUri, setPageUri] = useState<string>();
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
    requestFocus: () => webViewRef.current?.requestFocus(),
  }));

  useEffect(() => {
    installViewerPage().then(setPageUri, onFailure);
  }, [onFailure]);

  if (!pageUri) return null;
  return (
    <WebView
      ref={webViewRef}
      source={{ uri: pageUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={getViewerDirectory().uri}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
    />
  );
}

export const ViewerFrame = Platform.OS === 'web' ? BrowserViewerFrame : NativeViewerFrame;
