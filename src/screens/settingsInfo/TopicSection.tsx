import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { TopicRow, type Topic } from './TopicRow';

interface TopicSectionProps {
  title: string;
  topics: Topic[];
  footnote?: string;
}

export function TopicSection({ topics, ...sectionProps }: TopicSectionProps): ReactElement {
  return (
    <Section {...sectionProps}>
      <RowCard>
        {topics.map((topic) => (
          <TopicRow key={topic.title} {...topic} />
        ))}
      </RowCard>
    </Section>
  );
}
