import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SKIPPED_REGEX_RULE_ID } from '../../../core/ioc/matching/createIocFinding';
import type { Finding, IocMatch, IocMatchLocation } from '../../../core/model/finding';
import type { ScanDetails } from '../../../core/model/scan';
import { escapeInvisibleCharacters } from '../../../core/url/displayUrl';
import { createStyles, radius, spacing } from '../../../theme';
import { FindingList, FindingRow } from './FindingList';
import { TabPlaceholder } from './TabPlaceholder';

const LOCATION_LABELS: Record<IocMatchLocation, string> = {
  link: 'The link itself',
  embedded: 'A link inside the link',
  redirect: 'A redirect',
  script: 'A script on the page',
  frame: 'A frame on the page',
  form: 'Where a form is sent',
};

export function IocHitsTab({ details }: { details: ScanDetails }): ReactElement {
  const hits = details.findings.flatMap((finding) =>
    finding.evidence?.iocMatch ? [{ finding, match: finding.evidence.iocMatch }] : [],
  );
  const skips = details.findings.filter(({ ruleId }) => ruleId === SKIPPED_REGEX_RULE_ID);
  if (hits.length === 0 && skips.length === 0) {
    return (
      <TabPlaceholder
        icon="list"
        title="No match found"
        message="IOC lists (indicators of compromise) hold sites and links that you know are bad. This one matched none of yours when it was scanned."
      />
    );
  }
  return (
    <>
      {hits.map((hit, index) => (
        <IocHit key={index} {...hit} />
      ))}
      <FindingList findings={skips} />
    </>
  );
}

function IocHit({ finding, match }: { finding: Finding; match: IocMatch }): ReactElement {
  const styles = useStyles();
  const matchedUrl = match.location === 'link' ? undefined : finding.evidence?.url;
  return (
    <RowCard>
      <FindingRow finding={finding}>
        <View style={styles.fields}>
          <Field label="Entry" value={match.entryValue} isAddress />
          {match.note && <Field label="Note" value={match.note} />}
          <Field label="Matched" value={LOCATION_LABELS[match.location]} />
          {matchedUrl && <Field label="Address" value={matchedUrl} isAddress />}
        </View>
      </FindingRow>
      <ListRow
        icon="list"
        title={match.listName}
        subtitle="Your IOC list of known-bad links"
        onPress={() => router.navigate(`/lists/${match.listId}`)}
      />
    </RowCard>
  );
}

function Field({
  label,
  value,
  isAddress,
}: {
  label: string;
  value: string;
  isAddress?: boolean;
}): ReactElement {
  return (
    <View>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <AppText variant={isAddress ? 'mono' : 'caption'} numberOfLines={4}>
        {escapeInvisibleCharacters(value)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fields: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
}));
