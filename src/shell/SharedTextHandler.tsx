import { useEffect, type ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { useTextScan } from '../screens/home/useTextScan';
import { showToast } from '../store/toastStore';

/** Scans text from the share sheet. Any app can send it, so the scan is static and contacts nothing. */
export function SharedTextHandler(): ReactElement | null {
  const { sharedTextSource } = useServices().context;
  const { scanText, linkPicker } = useTextScan('share');

  useEffect(
    () =>
      sharedTextSource.subscribe((text) => {
        const errorMessage = scanText(text, 'static');
        if (errorMessage) showToast({ message: errorMessage, isError: true });
      }),
    [sharedTextSource, scanText],
  );

  return linkPicker;
}
