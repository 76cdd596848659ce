import type { ReactNode } from 'react';

import { useSessionNavigation } from '../routes';
import { AlertStatusCard } from '../shared/alarms/AlertStatusCard';
import { OpenAlarmsTitle } from '../shared/alarms/OpenAlarmsTitle';
import { ClockNotice } from '../shared/session/ClockNotice';

export function ActiveHeader(): ReactNode {
  const navigation = useSessionNavigation();
  return (
    <>
      <ClockNotice />
      <AlertStatusCard onFixSettings={() => navigation.navigate('AppSettings')} />
      <OpenAlarmsTitle title="Active" />
    </>
  );
}
