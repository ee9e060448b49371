import { formatNumber } from '../../core/text/formatCount';

const MAX_SHOWN_VALUE_LENGTH = 60;

/** `values` are the first of `totalCount`: "bit.ly, google.com and 12 more". */
export function listValues(values: string[], totalCount: number): string {
  const text = values
    .map((value) =>
      value.length > MAX_SHOWN_VALUE_LENGTH ? `${value.slice(0, MAX_SHOWN_VALUE_LENGTH)}…` : value,
    )
    .join(', ');
  return totalCount > values.length ? `${text} and ${formatNumber(totalCount - values.length)} more` : text;
}
