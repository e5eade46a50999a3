import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '../../components/controls';
import { EmptyState, useAnnouncement } from '../../components/structure';
import { createThemedStyles, radius } from '../../theme';

interface NoticeScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action: ReactNode;
}

/** A full-screen message. It needs no provider, so it can replace a tree that failed to render. */
export function NoticeScreen({ icon, title, message, action }: NoticeScreenProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        illustration={
          <View style={styles.tile}>
            <Icon icon={icon} size={40} strokeWidth={1.6} color="accent" />
          </View>
        }
        title={title}
        message={message}
        action={action}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.surfaceDisplay },
  content: { flexGrow: 1 },
  tile: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xxl,
    backgroundColor: colors.accentSubtle,
  },
}));
