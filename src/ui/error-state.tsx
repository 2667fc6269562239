import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { EmptyState, type EmptyStateProps } from './empty-state';

export function ErrorState(props: Pick<EmptyStateProps, 'title' | 'message' | 'action'>) {
  return (
    <View role="alert" aria-live="polite">
      <EmptyState {...props} icon={CircleAlert} iconTone="negative" />
    </View>
  );
}
