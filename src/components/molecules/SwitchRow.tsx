import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconTile } from '../atoms/IconTile';
import { SwitchMark } from '../atoms/SwitchMark';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ icon, title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      trailing={<SwitchMark isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
