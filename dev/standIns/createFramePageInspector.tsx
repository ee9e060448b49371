import { useLayoutEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import type { PageInspector } from '../../src/platform/PageInspector';
import {
  createPageInspector,
  type SandboxViewProps,
} from '../../src/platform/pageInspector/createPageInspector';

/** Stands in for the object that react-native-webview injects. */
const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };</script>";

// Chromium throttles the timers of a frame that is off screen or has `display: none`.
const HIDDEN_STYLE: CSSProperties = {
  position: 'fixed',
  top: 0,
  left: 0,
  width: 1,
  height: 1,
  border: 0,
  opacity: 0,
  pointerEvents: 'none',
};

function FrameSandbox({ session }: SandboxViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useLayoutEffect(() => {
    const handleMessage = (event: MessageEvent): void => {
      if (event.source === frameRef.current?.contentWindow) session.onMessage(event.data);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [session]);

  // A frame can take the focus from its embedder, which a native web view cannot.
  useLayoutEffect(() => {
    let focusedElement = document.activeElement;
    const handleFocusIn = (): void => {
      focusedElement = document.activeElement;
    };
    const restoreFocus = (): void => {
      if (document.activeElement === frameRef.current && focusedElement instanceof HTMLElement)
        focusedElement.focus();
    };
    const handleBlur = (): void => void setTimeout(restoreFocus);
    window.addEventListener('focusin', handleFocusIn);
    window.addEventListener('blur', handleBlur);
    return () => {
      window.removeEventListener('focusin', handleFocusIn);
      window.removeEventListener('blur', handleBlur);
    };
  }, []);

  // The sandbox attribute denies the wrapper the preview's origin, and makes Chromium run it in another process.
  return (
    <iframe
      ref={frameRef}
      title="Page sandbox"
      sandbox="allow-scripts"
      srcDoc={BRIDGE_SCRIPT + session.wrapperDocument}
      style={HIDDEN_STYLE}
      aria-hidden
      inert
    />
  );
}

/** Runs the phone's wrapper document and collector in a hidden iframe. */
export function createFramePageInspector(): PageInspector {
  return createPageInspector(FrameSandbox);
}
