import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { Finding } from '../../../core/model/finding';
import type { Scan, ScanDetails } from '../../../core/model/scan';
import { getImmediateAdvice } from '../../../core/shield/advice';
import { EXPANDED_LINK_RULE_ID } from '../../../core/shield/shortLinks';
import { findTrustObstacle } from '../../../core/shield/trust';
import { formatDayAndTime } from '../../../core/text/formatTime';
import { parseUrl } from '../../../core/url/parseUrl';
import { useAppLabel } from '../../../hooks/useAppLabel';
import { useNow } from '../../../hooks/useNow';
import type { ScanWithChildren } from '../../../services/scan/ScanService';
import { spacing } from '../../../theme';
import { AppIcon } from '../../shield/AppIcon';
import { AlreadyOpenedSheet } from './AlreadyOpenedSheet';
import { FollowUpRow } from './FollowUpRow';
import { TrustButton } from './TrustButton';

/** `result` is an alert's static scan, or its follow-up opened from History. */
function findFollowUp(result: ScanWithChildren): ScanDetails | undefined {
  if (result.scan.kind === 'dynamic') return result;
  return result.children.findLast(({ scan }) => scan.trigger === 'shield');
}

export function ShieldSection({ result }: { result: ScanWithChildren }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const followUp = findFollowUp(result);
  const findings = [result, ...result.children].flatMap((details) => details.findings);
  const url = parseUrl(result.scan.normalizedUrl);
  const canTrust = url !== null && findTrustObstacle(url, findings) === null;
  return (
    <>
      <RowCard>
        <SourceRow scan={result.scan} findings={findings} />
        <View style={styles.advice}>
          <View style={styles.adviceTexts}>
            <AppText role="heading" variant="bodyStrong">
              What to do now
            </AppText>
            <AppText>{getImmediateAdvice(findings)}</AppText>
          </View>
          <ButtonRow>
            <Button label="I already opened it" variant="secondary" onPress={() => setIsSheetVisible(true)} />
            {canTrust && <TrustButton url={url} findings={findings} />}
          </ButtonRow>
        </View>
        {followUp && <FollowUpRow followUp={followUp} />}
      </RowCard>
      <AlreadyOpenedSheet
        isVisible={isSheetVisible}
        findings={findings}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function SourceRow({ scan, findings }: { scan: Scan; findings: Finding[] }): ReactElement {
  const { sourceApp, startedAt } = scan;
  const appLabel = useAppLabel(sourceApp);
  const time = formatDayAndTime(startedAt, useNow());
  const shortLinkNote = findings.find(({ ruleId }) => ruleId === EXPANDED_LINK_RULE_ID)?.detail;
  return (
    <ListRow
      icon="notifications"
      leading={sourceApp && appLabel ? <AppIcon packageName={sourceApp} label={appLabel} /> : undefined}
      title={`Found in ${appLabel ?? 'a notification'}`}
      subtitle={shortLinkNote ? `${time}. ${shortLinkNote}` : time}
    />
  );
}

const styles = StyleSheet.create({
  advice: { gap: spacing.md, padding: spacing.md },
  adviceTexts: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
