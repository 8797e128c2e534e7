import type { LucideIcon } from 'lucide-react-native';
import CloudIcon from 'lucide-react-native/icons/cloud';
import NetworkIcon from 'lucide-react-native/icons/network';

export function getCertificationIcon(certificationId: string): LucideIcon {
  return certificationId === 'saa-c03' ? NetworkIcon : CloudIcon;
}
