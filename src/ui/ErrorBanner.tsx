import type { ReactNode } from 'react';

import type { UserMessage } from '../domain/userMessage';
import { Banner } from './Banner';
import { useAnnouncement } from './useAnnouncement';

interface ErrorBannerProps {
  message: UserMessage;
  children?: ReactNode;
}

export function ErrorBanner({ message, children }: ErrorBannerProps): ReactNode {
  useAnnouncement(message.title);
  return (
    <Banner severity="critical" {...message}>
      {children}
    </Banner>
  );
}
