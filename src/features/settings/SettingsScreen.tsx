import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Icon } from '../../components/controls';
import { DATABASE_FAILURE_MESSAGES } from '../../components/history/storageText';
import { ListGroup, ListRow } from '../../components/structure';
import { useServices } from '../../services/ServicesProvider';
import { AppIdentity } from './about/AppIdentity';
import { ClearHistoryRow } from './ClearHistoryRow';
import { FormatPreview } from './FormatPreview';
import { PreferenceSections } from './PreferenceSections';
import { RetentionRow } from './RetentionRow';
import { SettingsLayout } from './SettingsLayout';
import { SettingsSection } from './SettingsSection';

export function SettingsScreen(): ReactNode {
  const { database } = useServices();
  const isDatabaseUnavailable = database.status !== 'ready';
  return (
    <SettingsLayout preview={<FormatPreview />}>
      {isDatabaseUnavailable && (
        <ListGroup role="alert">
          <ListRow
            leading={<Icon icon={CircleAlert} color="danger" />}
            title="Changes aren’t being saved"
            titleWeight={600}
            subtitle={DATABASE_FAILURE_MESSAGES[database.status]}
          />
        </ListGroup>
      )}
      <PreferenceSections />
      <SettingsSection title="History">
        <RetentionRow isDisabled={isDatabaseUnavailable} />
        <ClearHistoryRow isDisabled={isDatabaseUnavailable} />
      </SettingsSection>
      <SettingsSection title="About">
        <ListRow
          title="Licenses and credits"
          hasChevron
          onPress={() => router.navigate('/licenses')}
        />
      </SettingsSection>
      <AppIdentity />
    </SettingsLayout>
  );
}
