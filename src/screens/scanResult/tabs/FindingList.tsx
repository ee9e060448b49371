import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { RowCard } from '../../../components/Card';
import type { Finding, Severity } from '../../../core/model/finding';
import { sortFindings } from '../../../core/scoring/rankFindings';
import { escapeInvisibleCharacters } from '../../../core/url/displayUrl';
import { spacing, type Tone } from '../../../theme';

const SEVERITY_BADGES: Record<Severity, { label: string; tone: Tone }> = {
  high: { label: 'High', tone: 'malicious' },
  medium: { label: 'Medium', tone: 'suspicious' },
  low: { label: 'Low', tone: 'primary' },
  info: { label: 'Info', tone: 'neutral' },
};

export function SeverityBadge({ severity }: { severity: Severity }): ReactElement {
  return <Badge {...SEVERITY_BADGES[severity]} />;
}

interface DetailRowProps {
  title: string;
  badge?: ReactNode;
  description: string;
  leading?: ReactNode;
  children?: ReactNode;
}

/** A title with a badge, over its explanation. Both texts can quote the link or the page. */
export function DetailRow({ title, badge, description, leading, children }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {escapeInvisibleCharacters(title)}
          </AppText>
          {badge}
        </View>
        <AppText variant="caption" color="secondaryText">
          {escapeInvisibleCharacters(description)}
        </AppText>
        {children}
      </View>
    </View>
  );
}

export function FindingRow({ finding, children }: { finding: Finding; children?: ReactNode }): ReactElement {
  return (
    <DetailRow
      title={finding.title}
      badge={<SeverityBadge severity={finding.severity} />}
      description={finding.detail}
    >
      {children}
    </DetailRow>
  );
}

export function FindingList({ findings }: { findings: Finding[] }): ReactElement | null {
  if (findings.length === 0) return null;
  return (
    <RowCard>
      {sortFindings(findings).map((finding, index) => (
        <FindingRow key={index} finding={finding} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: '58%', maxWidth: '100%' },
});
