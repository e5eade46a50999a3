import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '../../components/controls';
import { NoticeScreen } from './NoticeScreen';

export function NotFoundScreen(): ReactNode {
  return (
    <NoticeScreen
      icon={SearchX}
      title="This screen doesn’t exist"
      message="The link you followed doesn’t lead anywhere in the app."
      action={
        <Button
          variant="tonal"
          label="Open calculator"
          icon={Calculator}
          onPress={() => router.dismissTo('/')}
        />
      }
    />
  );
}
