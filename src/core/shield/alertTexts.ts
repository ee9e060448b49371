// An alert can show on the lock screen, so no text here contains a link or any part of a message.
import type { Finding } from '../model/finding';
import type { Verdict } from '../model/scan';
import type { ShieldOutage } from '../model/shield';
import { getLeadingFinding } from '../scoring/rankFindings';
import { formatCount } from '../text/formatCount';
import { VERDICT_LABELS } from '../text/verdictLabels';

export interface AlertText {
  title: string;
  body: string;
}

export interface LinkWarning {
  appLabel: string;
  verdict: Verdict;
  findings: Finding[];
}

function createWarningText({ appLabel, findings }: LinkWarning, verdictText: string): AlertText {
  const reason = getLeadingFinding(findings)?.reason ?? 'Don’t open this link.';
  return { title: `Suspicious link in ${appLabel}`, body: `${verdictText}: ${reason}` };
}

export function createLinkAlertText(warning: LinkWarning): AlertText {
  return createWarningText(warning, VERDICT_LABELS[warning.verdict]);
}

export function createFollowUpAlertText(warning: LinkWarning): AlertText {
  return createWarningText(warning, `${VERDICT_LABELS[warning.verdict]} after a closer look`);
}

export function createSummaryAlertText(linkCount: number, appLabels: string[]): AlertText {
  const source = appLabels.length === 1 ? appLabels[0] : formatCount(appLabels.length, 'app');
  return {
    title: `${formatCount(linkCount, 'more suspicious link')} in ${source}`,
    body: 'Many risky links arrived at once. Check them in Pretap before you open any.',
  };
}

export const OUTAGE_ALERT_TEXTS: Record<ShieldOutage, AlertText> = {
  accessRevoked: {
    title: 'Pretap’s shield is off',
    body: 'Notification access was removed, so links aren’t being checked. Tap to fix it.',
  },
  disconnected: {
    title: 'Pretap’s shield has stopped',
    body: 'Android disconnected it, so links aren’t being checked. Tap to fix it.',
  },
};

export const RECOVERY_ALERT_TEXT: AlertText = {
  title: 'Pretap’s shield is working again',
  body: 'Links that arrived while it was stopped may not have been checked.',
};

export const START_FAILURE_ALERT_TEXT: AlertText = {
  title: 'Pretap’s shield isn’t working',
  body: 'Pretap can’t open its data, so links aren’t being checked. Tap to fix it.',
};

export const TEST_ALERT_TEXT: AlertText = {
  title: 'Test warning from Pretap',
  body: 'This is how you’ll hear about a risky link. Nothing is wrong.',
};
