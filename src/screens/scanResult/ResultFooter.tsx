import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CancelButton } from '../../components/CancelButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import type { Scan, Verdict } from '../../core/model/scan';
import type { ResultSummary } from '../../core/result/summarizeResult';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCancelScan, useOpenLink } from '../../hooks/useScans';
import { spacing } from '../../theme';
import { AddToIocListSheet } from './ioc/AddToIocListSheet';
import { useCopyLink } from './useCopyLink';

const OPEN_WARNINGS: Record<Exclude<Verdict, 'safe'>, { title: string; advice: string }> = {
  malicious: { title: 'Open a malicious link?', advice: 'It could steal your passwords or your money.' },
  suspicious: {
    title: 'Open a suspicious link?',
    advice: 'If you go on, don’t enter passwords or card details.',
  },
  unknown: {
    title: 'Open an unchecked link?',
    advice: 'Pretap hasn’t finished checking it, so it can’t say whether it’s safe.',
  },
};

interface ResultFooterProps {
  url: ParsedUrl;
  summary: ResultSummary;
  isStartingScan: boolean;
  onRunFullScan(): void;
}

export function ResultFooter({
  url,
  summary,
  isStartingScan,
  onRunFullScan,
}: ResultFooterProps): ReactElement {
  const { verdict, details, leadingFinding } = summary;
  const copyLink = useCopyLink();
  const opening = useOpenLink();
  const [overlay, setOverlay] = useState<'iocSheet' | 'openDialog' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function openLink(): void {
    if (!opening.isPending) opening.mutate(details.scan);
  }

  return (
    <>
      <ScanButton scan={details.scan} isLoading={isStartingScan} onRunFullScan={onRunFullScan} />
      <View style={styles.actions}>
        <FooterAction
          icon="copy-outline"
          label="Copy link"
          onPress={() => copyLink(url.href, 'Link copied')}
        />
        <FooterAction
          icon="add-circle-outline"
          label="Add to IOC list"
          onPress={() => setOverlay('iocSheet')}
        />
        <FooterAction
          icon="open-outline"
          label="Open anyway"
          onPress={() => (verdict === 'safe' ? openLink() : setOverlay('openDialog'))}
        />
      </View>
      <AddToIocListSheet url={url} isVisible={overlay === 'iocSheet'} onClose={closeOverlay} />
      {verdict !== 'safe' && (
        <ConfirmDialog
          isVisible={overlay === 'openDialog'}
          icon={VERDICT_STYLES[verdict].icon}
          title={OPEN_WARNINGS[verdict].title}
          message={[verdict !== 'unknown' && leadingFinding?.reason, OPEN_WARNINGS[verdict].advice]
            .filter(Boolean)
            .join(' ')}
          cancelLabel="Don’t open"
          confirmLabel="Open link"
          onCancel={closeOverlay}
          onConfirm={() => {
            closeOverlay();
            openLink();
          }}
        />
      )}
    </>
  );
}

interface ScanButtonProps {
  scan: Scan;
  isLoading: boolean;
  onRunFullScan(): void;
}

function ScanButton({ scan, isLoading, onRunFullScan }: ScanButtonProps): ReactElement | null {
  const isOnline = useIsOnline();
  const cancelScan = useCancelScan();
  // The shield's follow-up runs no scripts, so a full scan still adds to it.
  const isUserFullScan = scan.kind === 'dynamic' && scan.trigger !== 'shield';
  if (isUserFullScan && scan.status === 'done') return null;
  if (isUserFullScan && scan.status === 'running') {
    return <CancelButton label="Cancel scan" onPress={() => cancelScan(scan.id)} />;
  }
  return (
    <Button
      label={isUserFullScan ? 'Try again' : 'Run full scan'}
      icon={isUserFullScan ? 'refresh' : 'scan'}
      isDisabled={!isOnline}
      isLoading={isLoading}
      onPress={onRunFullScan}
    />
  );
}

function FooterAction({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={22} />
      <AppText variant="label" color="secondaryText" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: 2, paddingTop: spacing.xs },
});
