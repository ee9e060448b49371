import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HeaderButton } from '../../components/IconButton';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/ScrollScreen';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import type { ScanKind } from '../../core/model/scan';
import { formatShareText } from '../../core/result/formatShareText';
import { summarizeResult } from '../../core/result/summarizeResult';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { parseUrl } from '../../core/url/parseUrl';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useScanResult, useStartScan } from '../../hooks/useScans';
import { useSystemActions } from '../../hooks/useSystemActions';
import type { ScanWithChildren } from '../../services/scan/ScanService';
import { useColors } from '../../theme';
import { LinkCard } from './LinkCard';
import { ResultFooter } from './ResultFooter';
import { ScanFootnote } from './ScanFootnote';
import { ScanProgress } from './ScanProgress';
import { ShieldSection } from './shield/ShieldSection';
import { ResultTabs } from './tabs/ResultTabs';
import { VerdictHero } from './VerdictHero';

export function ScanResultScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useScanResult(id);
  if (result.data === undefined) {
    return (
      <ScrollScreen title="Scan result" hasBackButton>
        <QueryFallback query={result} />
      </ScrollScreen>
    );
  }
  const url = result.data && parseUrl(result.data.scan.normalizedUrl);
  if (!result.data || !url) {
    return (
      <NotFoundScreen
        title="This scan is gone"
        message="It was deleted from your history. You can check the link again from Home."
      />
    );
  }
  return <ScanResult key={id} result={result.data} url={{ ...url, input: result.data.scan.url }} />;
}

function ScanResult({ result, url }: { result: ScanWithChildren; url: ParsedUrl }): ReactElement {
  const colors = useColors();
  const systemActions = useSystemActions();
  const isOnline = useIsOnline();
  const startScan = useStartScan();
  const summary = summarizeResult(result, result.children);
  const shareResult = useMutation({ mutationFn: () => systemActions.shareText(formatShareText(summary)) });

  const { scan } = summary.details;
  const isFromShield = result.scan.trigger === 'shield';
  const isRunning = scan.status === 'running';
  const isChecking = isRunning && summary.verdict === 'unknown';
  // Scanning again never visits a site that the user has not already chosen to visit.
  const repeatKind = isFromShield || !isOnline ? 'static' : scan.kind;

  function scanAgain(kind: ScanKind): void {
    if (startScan.isPending) return;
    const parentScanId = kind === 'dynamic' && result.scan.kind === 'static' ? result.scan.id : null;
    startScan.mutate(
      { url, kind, trigger: 'manual', parentScanId },
      { onSuccess: (newScan) => router.setParams({ id: newScan.id }) },
    );
  }

  return (
    <ScrollScreen
      title="Scan result"
      hasBackButton
      headerColor={isChecking ? colors.header : colors.tones[VERDICT_STYLES[summary.verdict].tone].solid}
      actions={
        !isRunning && (
          <>
            <HeaderButton icon="refresh" label="Scan again" onPress={() => scanAgain(repeatKind)} />
            <HeaderButton icon="share-social-outline" label="Share result" onPress={shareResult.mutate} />
          </>
        )
      }
      hero={<VerdictHero summary={summary} isChecking={isChecking} />}
      footer={
        <ResultFooter
          url={url}
          summary={summary}
          isStartingScan={startScan.isPending}
          onRunFullScan={() => scanAgain('dynamic')}
        />
      }
    >
      <LinkCard url={url} summary={summary} />
      <OfflineBanner isInset consequence="A full scan needs a connection." />
      {isFromShield ? <ShieldSection result={result} /> : <ScanProgress scanId={scan.id} />}
      {!isFromShield && scan.error && (
        <Notice tone="neutral" icon="alert-circle" title="The full scan didn’t finish" message={scan.error} />
      )}
      <ResultTabs summary={summary} />
      <ScanFootnote scan={scan} />
    </ScrollScreen>
  );
}
