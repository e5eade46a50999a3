import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Icon } from '../../components/controls';
import { EmptyState, useAnnouncement, useKeyboardHeight } from '../../components/structure';
import { sizes } from '../../theme';

interface HistoryNoticeProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
  action: { label: string; icon?: LucideIcon; onPress: () => void };
}

/** An empty or failure state that fills the space above the keyboard, and scrolls when it must. */
export function HistoryNotice(props: HistoryNoticeProps): ReactNode {
  const { title, message, icon, illustration, action } = props;
  const keyboardHeight = useKeyboardHeight();
  useAnnouncement(title);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: Math.max(0, keyboardHeight - sizes.tabBar) },
      ]}
    >
      <EmptyState
        title={title}
        message={message}
        illustration={
          icon ? (
            <Icon icon={icon} size={40} strokeWidth={1.6} color="textSecondary" />
          ) : (
            illustration
          )
        }
        action={<Button variant="tonal" {...action} style={styles.button} />}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  button: { paddingHorizontal: 18 },
});
