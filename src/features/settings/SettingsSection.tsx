import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup, SectionHeader } from '../../components/structure';

export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View>
      <SectionHeader title={title} />
      <ListGroup>{children}</ListGroup>
    </View>
  );
}
