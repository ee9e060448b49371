import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { TrustedHost } from '../../core/model/shield';
import { formatDay } from '../../core/text/formatTime';
import { lowercaseInitial } from '../../core/text/lowercaseInitial';
import { useRemoveTrustedHost, useTrustedHosts } from '../../hooks/shield/useTrustedHosts';
import { useNow } from '../../hooks/useNow';

export function TrustedSitesScreen(): ReactElement {
  const hostsQuery = useTrustedHosts();
  return (
    <ScrollScreen title="Trusted sites" hasBackButton>
      {hostsQuery.data ? <HostList hosts={hostsQuery.data} /> : <QueryFallback query={hostsQuery} />}
    </ScrollScreen>
  );
}

function HostList({ hosts }: { hosts: TrustedHost[] }): ReactElement {
  const removeHost = useRemoveTrustedHost();
  const now = useNow();
  if (hosts.length === 0) {
    return (
      <EmptyState
        icon="ribbon"
        title="No trusted sites"
        message="If the shield warns about a site you know well, open the warning and tap “Trust this site”."
      />
    );
  }
  return (
    <>
      <RowCard>
        {/* The whole host in ASCII: trust is exact, and a lookalike's Unicode form reads as the real name. */}
        {hosts.map(({ host, createdAt }) => (
          <ListRow
            key={host}
            icon="globe"
            title={host}
            subtitle={`Added ${lowercaseInitial(formatDay(createdAt, now))}`}
            control={
              <IconButton
                icon="trash-outline"
                label={`Stop trusting ${host}`}
                onPress={() => removeHost.mutate({ host, createdAt })}
              />
            }
          />
        ))}
      </RowCard>
      <Notice message="The shield stays quiet about these exact addresses. It still warns if one is on your lists of known-bad sites, or if a link there carries another risky link." />
    </>
  );
}
