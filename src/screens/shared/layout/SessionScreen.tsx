import type { ReactNode } from 'react';

import { Screen, type ScreenProps } from '../../../ui/Screen';
import { SessionBanners } from '../session/SessionBanners';

export function SessionScreen(props: Omit<ScreenProps, 'banner'>): ReactNode {
  return <Screen banner={<SessionBanners />} {...props} />;
}
