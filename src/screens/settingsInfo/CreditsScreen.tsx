import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { spacing } from '../../theme';
import { CREDIT_GROUPS, listNoticeParagraphs, type Credit } from './credits';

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

function CreditRow({ name, purpose, author, license, noticeNames }: Credit): ReactElement {
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const attribution = license ? `${author} · ${license}` : author;
  return (
    <>
      <ListRow
        title={name}
        subtitle={`${purpose}\n${attribution}`}
        onPress={noticeNames && (() => setIsNoticeOpen(true))}
      />
      {noticeNames && isNoticeOpen && (
        <BottomSheet isVisible title={name} onClose={() => setIsNoticeOpen(false)}>
          {listNoticeParagraphs(noticeNames).map((paragraph, index) => (
            <AppText key={index} variant="caption" selectable style={styles.paragraph}>
              {paragraph}
            </AppText>
          ))}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: spacing.xs },
});
