import { VERDICT_LABELS } from '../text/verdictLabels';
import { defangUrl } from '../url/defang';
import { parseUrl } from '../url/parseUrl';
import type { ResultSummary } from './summarizeResult';

/**
 * The result as a message. Its links are defanged, so that the recipient cannot tap them by accident.
 * Of the destination it gives only the host: a redirect can add a session token that the user has never seen.
 */
export function formatShareText({
  verdict,
  score,
  headline,
  details,
  destinationUrl,
}: ResultSummary): string {
  const rating = verdict === 'unknown' ? '' : ` (risk ${score} of 100)`;
  const destination = destinationUrl ? parseUrl(destinationUrl) : null;
  return [
    `Pretap checked this link: ${VERDICT_LABELS[verdict]}${rating}`,
    headline,
    '',
    `Link: ${defangUrl(details.scan.normalizedUrl)}`,
    ...(destination ? [`Leads to: ${defangUrl(destination.hostname)}`] : []),
  ].join('\n');
}
