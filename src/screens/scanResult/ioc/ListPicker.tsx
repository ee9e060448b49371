import { useState, type ReactElement } from 'react';
import { RowCard } from '../../../components/Card';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { RadioRow } from '../../../components/RadioRow';
import { Section } from '../../../components/Section';
import type { IocList } from '../../../core/model/iocList';
import { describeList, SOURCE_STYLES } from '../../iocCommon/iocStyles';

interface ListPickerProps {
  lists: IocList[];
  /** Undefined stands for a new list. */
  selectedList: IocList | undefined;
  onSelect(list: IocList | undefined): void;
}

/** Shows only the selected list until the user asks to change it, so that the sheet's button stays in view. */
export function ListPicker({ lists, selectedList, onSelect }: ListPickerProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (selectedList && !isExpanded) {
    return (
      <Section title="List" action={{ label: 'Change', onPress: () => setIsExpanded(true) }}>
        <RowCard>
          <ListRow {...getRowProps(selectedList)} />
        </RowCard>
      </Section>
    );
  }
  return (
    <Section title="List">
      <RowCard>
        {lists.map((list) => (
          <RadioRow
            key={list.id}
            {...getRowProps(list)}
            isSelected={list === selectedList}
            onSelect={() => onSelect(list)}
          />
        ))}
        <RadioRow
          icon="add"
          title="New list"
          isSelected={!selectedList}
          onSelect={() => onSelect(undefined)}
        />
      </RowCard>
    </Section>
  );
}

function getRowProps(list: IocList): Pick<ListRowProps, 'icon' | 'tone' | 'title' | 'subtitle'> {
  return {
    icon: SOURCE_STYLES[list.source].icon,
    tone: list.enabled ? 'primary' : 'neutral',
    title: list.name,
    subtitle: list.enabled ? describeList(list) : `${describeList(list)} · Off`,
  };
}
