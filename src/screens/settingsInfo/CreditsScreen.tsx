import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { spacing } from '../../theme';
import { CREDIT_GROUPS, type Credit } from './credits';

export function CreditsScreen(): ReactElement {
  return (
    <ScrollScreen title="Credits" subtitle="The open work that Pretap is built on" hasBackButton>
      {CREDIT_GROUPS.map(({ credits, ...sectionProps }) => (
        <Section key={sectionProps.title} {...sectionProps}>
          <RowCard>
            {credits.map((credit) => (
              <CreditRow key={credit.name} {...credit} />
            ))}
          </RowCard>
        </Section>
      ))}
    </ScrollScreen>
  );
}

function CreditRow({ name, purpose, author, license }: Credit): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.titleLine}>
        <AppText variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
        {license && <Badge label={license} tone="neutral" />}
      </View>
      <AppText variant="caption">{purpose}</AppText>
      <AppText variant="caption" color="secondaryText">
        {author}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
