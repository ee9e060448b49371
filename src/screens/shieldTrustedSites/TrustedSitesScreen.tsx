import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HostText } from '../../components/HostText';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { TrustedHost } from '../../core/model/shield';
import { formatDay } from '../../core/text/formatTime';
import { lowercaseInitial } from '../../core/text/lowercaseInitial';
import { parseUrl } from '../../core/url/parseUrl';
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
        {hosts.map((trustedHost) => {
          const { host, createdAt } = trustedHost;
          const url = parseUrl(`https://${host}/`);
          // A lookalike's Unicode form cannot be told from the real name, so its ASCII form shows too.
          const asciiHostLine = url?.unicodeHostname === host ? '' : `${host}\n`;
          return (
            <ListRow
              key={host}
              icon="globe"
              title={url ? <HostText url={url} /> : host}
              subtitle={`${asciiHostLine}Added ${lowercaseInitial(formatDay(createdAt, now))}`}
              control={
                <IconButton
                  icon="trash-outline"
                  label={`Stop trusting ${host}`}
                  onPress={() => removeHost.mutate(trustedHost)}
                />
              }
            />
          );
        })}
      </RowCard>
      <Notice message="The shield stays quiet about these exact addresses. It still warns if one is on your lists of known-bad sites, or if a risky link is tucked inside." />
    </>
  );
}
