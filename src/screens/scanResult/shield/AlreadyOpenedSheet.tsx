import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { RowCard } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { NumberedSteps } from '../../../components/NumberedSteps';
import type { Finding } from '../../../core/model/finding';
import { listRecoveryPlans, type Exposure } from '../../../core/shield/advice';
import { spacing } from '../../../theme';

const EXPOSURE_ICONS: Record<Exposure, IconName> = {
  viewed: 'eye',
  password: 'key',
  payment: 'card',
  identity: 'person',
  install: 'download',
};

interface AlreadyOpenedSheetProps {
  isVisible: boolean;
  findings: Finding[];
  onClose(): void;
}

export function AlreadyOpenedSheet({ isVisible, findings, onClose }: AlreadyOpenedSheetProps): ReactElement {
  const [expandedExposure, setExpandedExposure] = useState<Exposure | null>(null);
  return (
    <BottomSheet
      isVisible={isVisible}
      title="What happened?"
      subtitle="Just opening a link rarely does harm. Pick what fits to see your next steps."
      onClose={onClose}
    >
      <RowCard>
        {listRecoveryPlans(findings).map(({ exposure, title, steps }) => {
          const isExpanded = exposure === expandedExposure;
          return (
            <View key={exposure}>
              <ListRow
                icon={EXPOSURE_ICONS[exposure]}
                title={title}
                aria-expanded={isExpanded}
                trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
                onPress={() => setExpandedExposure(isExpanded ? null : exposure)}
              />
              {isExpanded && (
                <View style={styles.steps}>
                  <NumberedSteps steps={steps} />
                </View>
              )}
            </View>
          );
        })}
      </RowCard>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  steps: { padding: spacing.lg, paddingTop: spacing.xs },
});
