import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Scan } from '../../core/model/scan';
import { formatDayAndTime } from '../../core/text/formatTime';
import { useNow } from '../../hooks/useNow';

/** When the scan ran, and every host that it contacted. */
export function ScanFootnote({ scan }: { scan: Scan }): ReactElement | null {
  const now = useNow();
  const hosts = scan.report?.contactedHosts ?? [];
  if (scan.status === 'running' || scan.status === 'queued') return null;
  return (
    <>
      {hosts.length > 0 && (
        <Section title="Contacted during this scan">
          <RowCard>
            <ListRow
              icon="globe-outline"
              tone="neutral"
              title={hosts.map((host) => (
                <AppText key={host} variant="mono">
                  {host}
                </AppText>
              ))}
            />
          </RowCard>
        </Section>
      )}
      <AppText variant="caption" color="secondaryText" isCentered>
        {scan.kind === 'static' ? 'Static scan' : 'Full scan'} · {formatDayAndTime(scan.startedAt, now)}
        {scan.kind === 'static' && ' · Nothing was contacted'}
      </AppText>
    </>
  );
}
