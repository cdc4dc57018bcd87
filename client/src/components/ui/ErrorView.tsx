import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorView({ title = 'That didn’t load', message, onRetry, isRetrying }: ErrorViewProps): ReactElement {
  return (
    <EmptyView
      icon={CloudAlert}
      title={title}
      message={message}
      action={{ label: 'Retry', icon: RotateCw, variant: 'outline', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
