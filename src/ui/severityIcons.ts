import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Severity } from '../domain/alarms/severity';

export const SEVERITY_ICONS: Record<Severity, LucideIcon> = {
  critical: CircleAlert,
  warning: TriangleAlert,
};
