import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { formatEntryCount } from '../../core/text/formatCount';
import { listValues } from '../iocCommon/listValues';

interface WarningNoticeProps {
  warnedValues: string[];
  /** True if the import leaves the warned entries out. */
  isExcluded: boolean;
  onToggle(): void;
}

const SHOWN_WARNING_COUNT = 5;

/** Names the entries that would flag ordinary links, and offers to import the file without them. */
export function WarningNotice({ warnedValues, isExcluded, onToggle }: WarningNoticeProps): ReactElement {
  const subject = formatEntryCount(warnedValues.length);
  const pronoun = warnedValues.length === 1 ? 'it' : 'them';
  return (
    <Notice
      tone={isExcluded ? 'primary' : 'suspicious'}
      icon={isExcluded ? 'checkmark-circle' : 'warning'}
      title={isExcluded ? `${subject} will be left out` : `${subject} would flag ordinary links`}
      message={listValues(warnedValues.slice(0, SHOWN_WARNING_COUNT), warnedValues.length)}
      action={{ label: isExcluded ? `Include ${pronoun}` : `Leave ${pronoun} out`, onPress: onToggle }}
    />
  );
}
