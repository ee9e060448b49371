import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import packageJson from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Appearance, Settings } from '../../core/model/settings';
import type { LimitName } from '../../hooks/settings/useLimitSettings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';
import { DeleteAllDialog } from './DeleteAllDialog';
import { ExportSheet } from './ExportSheet';
import { formatLimit, LIMIT_DEFINITIONS } from './limitDefinitions';
import { LimitSheet } from './LimitSheet';

const APPEARANCE_OPTIONS: { value: Appearance; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  return (
    <ScrollScreen
      title="Settings"
      subtitle="Everything here stays on this phone."
      hasOverlap={settings.isSuccess}
    >
      {settings.data ? (
        <>
          <AppearanceCard appearance={settings.data.appearance} />
          <Section title="Full scans">
            <RowCard>
              <LimitRow limitName="timeoutSec" settings={settings.data} />
              <LimitRow limitName="maxRedirects" settings={settings.data} />
            </RowCard>
          </Section>
          <DataSection settings={settings.data} />
          <AboutSection />
        </>
      ) : (
        <QueryFallback query={settings} />
      )}
    </ScrollScreen>
  );
}

function AppearanceCard({ appearance }: { appearance: Appearance }): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <Card isRaised style={styles.appearanceCard}>
      <View style={styles.appearanceTitle}>
        <IconTile icon="contrast" />
        <AppText variant="bodyStrong">Appearance</AppText>
      </View>
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => updateSettings.mutate({ appearance: value })}
      />
    </Card>
  );
}

function LimitRow({ limitName, settings }: { limitName: LimitName; settings: Settings }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { title, icon } = LIMIT_DEFINITIONS[limitName];
  const value = settings[limitName];
  const valueText = formatLimit(limitName, value);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={valueText}
        aria-label={`${title}, ${valueText}`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <LimitSheet limitName={limitName} storedValue={value} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function DataSection({ settings }: { settings: Settings }): ReactElement {
  const [openModal, setOpenModal] = useState<'export' | 'deleteAll' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  return (
    <Section title="Your data">
      <RowCard>
        <LimitRow limitName="retentionDays" settings={settings} />
        <ListRow
          icon="share"
          title="Export"
          subtitle="Save history and IOC lists as a file"
          onPress={() => setOpenModal('export')}
        />
        <ListRow
          icon="download"
          title="Restore"
          subtitle="Bring an export onto this phone"
          onPress={() => router.navigate('/settings/restore')}
        />
        <ListRow
          icon="trash"
          tone="malicious"
          title={
            <AppText variant="bodyStrong" color="malicious">
              Delete all data
            </AppText>
          }
          subtitle="Erase everything and start over"
          onPress={() => setOpenModal('deleteAll')}
        />
      </RowCard>
      {openModal === 'export' && <ExportSheet onClose={closeModal} />}
      {openModal === 'deleteAll' && <DeleteAllDialog onClose={closeModal} />}
    </Section>
  );
}

function AboutSection(): ReactElement {
  return (
    <>
      <Section title="About">
        <RowCard>
          <ListRow
            icon="lock-closed"
            title="Privacy"
            subtitle="What is stored and contacted"
            onPress={() => router.navigate('/settings/privacy')}
          />
          <ListRow
            icon="speedometer"
            title="How scoring works"
            subtitle="From warning signs to a verdict"
            onPress={() => router.navigate('/settings/scoring')}
          />
          <ListRow
            icon="heart"
            title="Credits"
            subtitle="Data, fonts and their licenses"
            onPress={() => router.navigate('/settings/credits')}
          />
        </RowCard>
      </Section>
      <AppText variant="caption" color="secondaryText" isCentered>
        Pretap {packageJson.version}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  appearanceCard: { padding: spacing.md },
  appearanceTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
