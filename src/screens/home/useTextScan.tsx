import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import type { ScanKind, ScanTrigger } from '../../core/model/scan';
import { interpretScanInput } from '../../core/url/interpretScanInput';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { useStartScan } from '../../hooks/useScans';
import { LinkPickerSheet } from './LinkPickerSheet';

interface TextScan {
  /**
   * Scans the text's link and opens the result, or asks which link. Returns a message if it has none.
   * `onOnlyLinkScanned` is not called for a text with several links, of which the user may pick another.
   */
  scanText(text: string, kind: ScanKind, onOnlyLinkScanned?: () => void): string | undefined;
  /** The kind of the scan that is being stored. */
  pendingKind: ScanKind | undefined;
  /** The sheet that asks which link. Render it. */
  linkPicker: ReactElement | null;
}

export function useTextScan(trigger: ScanTrigger): TextScan {
  const { mutate: startScan, isPending, variables } = useStartScan();
  const [choice, setChoice] = useState<{ urls: ParsedUrl[]; kind: ScanKind } | null>(null);

  const scanUrl = useCallback(
    (url: ParsedUrl, kind: ScanKind, onScanned?: () => void) => {
      setChoice(null);
      startScan(
        { url, kind, trigger },
        {
          onSuccess: (scan) => {
            router.push(`/scan/${scan.id}`);
            onScanned?.();
          },
        },
      );
    },
    [startScan, trigger],
  );

  const scanText = useCallback(
    (text: string, kind: ScanKind, onOnlyLinkScanned?: () => void) => {
      const interpretation = interpretScanInput(text);
      if ('errorMessage' in interpretation) return interpretation.errorMessage;
      const [firstUrl, ...otherUrls] = interpretation.urls;
      if (firstUrl && otherUrls.length === 0) scanUrl(firstUrl, kind, onOnlyLinkScanned);
      else setChoice({ urls: interpretation.urls, kind });
      return undefined;
    },
    [scanUrl],
  );

  return {
    scanText,
    pendingKind: isPending ? variables.kind : undefined,
    linkPicker: choice && (
      <LinkPickerSheet
        urls={choice.urls}
        onPick={(url) => scanUrl(url, choice.kind)}
        onClose={() => setChoice(null)}
      />
    ),
  };
}
