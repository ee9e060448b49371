import { VERDICT_LABELS } from '../text/verdictLabels';
import { defangUrl } from '../url/defang';
import type { ResultSummary } from './summarizeResult';

/** The result as a message. Its links are defanged, so that the recipient cannot tap them by accident. */
export function formatShareText({
  verdict,
  score,
  headline,
  details,
  destinationUrl,
}: ResultSummary): string {
  const rating = verdict === 'unknown' ? '' : ` (risk ${score} of 100)`;
  return [
    `Pretap checked this link: ${VERDICT_LABELS[verdict]}${rating}`,
    headline,
    '',
    `Link: ${defangUrl(details.scan.normalizedUrl)}`,
    ...(destinationUrl ? [`Leads to: ${defangUrl(destinationUrl)}`] : []),
  ].join('\n');
}
