import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { commonStrings } from '@/i18n/common';

import { EmptyView, type EmptyViewProps } from './EmptyView';
import type { IconComponent } from './Icon';

interface ErrorViewProps extends Pick<EmptyViewProps, 'title' | 'message' | 'secondaryAction'> {
  icon?: IconComponent;
  onRetry?(): void;
}

export function ErrorView({
  icon = CircleAlert,
  onRetry,
  ...viewProps
}: ErrorViewProps): ReactNode {
  return (
    <EmptyView
      isError
      icon={icon}
      action={onRetry && { label: commonStrings.tryAgain, icon: RotateCw, onPress: onRetry }}
      {...viewProps}
    />
  );
}
