import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import type { Finding } from '../../../core/model/finding';
import type { ScanDetails } from '../../../core/model/scan';
import type { CookieSummary, HeaderCheck } from '../../../core/model/visitReport';
import { formatCount } from '../../../core/text/formatCount';
import { spacing } from '../../../theme';
import { DetailRow, FindingList, SeverityBadge } from './FindingList';
import { filterFindings } from './tabDefinitions';
import { UnvisitedPlaceholder } from './TabPlaceholder';

export function HeadersTab({ details: { scan, findings } }: { details: ScanDetails }): ReactElement {
  const { headers = [], cookies = [] } = scan.report ?? {};
  if (headers.length === 0 && cookies.length === 0) {
    return (
      <UnvisitedPlaceholder
        scan={scan}
        icon="lock-closed"
        subject="how the site protects its visitors and which cookies it sets"
      />
    );
  }
  const presentCount = headers.filter(({ status }) => status === 'present').length;
  return (
    <>
      {headers.length > 0 && (
        <Section
          title={`${presentCount} of ${headers.length} security headers`}
          footnote="Many honest sites lack some of these, so they never change the verdict."
        >
          <RowCard>
            {headers.map((header) => (
              <HeaderRow
                key={header.name}
                header={header}
                finding={findings.find(({ ruleId }) => ruleId === `missing-${header.name.toLowerCase()}`)}
              />
            ))}
          </RowCard>
        </Section>
      )}
      <Section title={cookies.length === 0 ? 'Cookies' : formatCount(cookies.length, 'cookie')}>
        <RowCard>
          {cookies.length === 0 && (
            <ListRow icon="checkmark-circle" tone="safe" title="The site sent no cookies" />
          )}
          {cookies.map((cookie, index) => (
            <CookieRow key={index} cookie={cookie} />
          ))}
        </RowCard>
        <FindingList findings={filterFindings(findings, 'cookie')} />
      </Section>
    </>
  );
}

function HeaderRow({ header, finding }: { header: HeaderCheck; finding: Finding | undefined }): ReactElement {
  const isPresent = header.status === 'present';
  return (
    <DetailRow
      leading={
        <Icon
          name={isPresent ? 'checkmark-circle' : 'remove-circle-outline'}
          size={22}
          color={isPresent ? 'safe' : 'suspicious'}
        />
      }
      title={finding?.title ?? header.name}
      badge={
        finding ? (
          <SeverityBadge severity={finding.severity} />
        ) : (
          isPresent && <Badge label="Present" tone="safe" />
        )
      }
      description={header.explanation}
    >
      {header.value && (
        <AppText variant="mono" color="secondaryText" numberOfLines={2}>
          {header.value}
        </AppText>
      )}
    </DetailRow>
  );
}

function CookieRow({
  cookie: { name, host, isSecure, isHttpOnly, sameSite },
}: {
  cookie: CookieSummary;
}): ReactElement {
  const isProtected = isSecure && isHttpOnly;
  return (
    <DetailRow
      leading={
        <Icon
          name={isProtected ? 'lock-closed' : 'lock-open-outline'}
          size={22}
          color={isProtected ? 'safe' : 'suspicious'}
        />
      }
      title={name}
      description={host}
    >
      <View style={styles.flags}>
        <CookieFlag name="Secure" isSet={isSecure} />
        <CookieFlag name="HttpOnly" isSet={isHttpOnly} />
        {sameSite && <Badge label={`SameSite ${sameSite}`} tone="neutral" />}
      </View>
    </DetailRow>
  );
}

function CookieFlag({ name, isSet }: { name: string; isSet: boolean }): ReactElement {
  return <Badge label={isSet ? name : `Not ${name}`} tone={isSet ? 'safe' : 'suspicious'} />;
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
