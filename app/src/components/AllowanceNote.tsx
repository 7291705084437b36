import type { Permission } from '@health-trends/core/plan';
import type { LocalDate } from '@health-trends/core/time';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { describeAllowance } from '@/format/plan';
import { Notice } from './Notice';
import { Text } from './Text';

interface AllowanceNoteProps {
  permission: Permission;
  today: LocalDate;
  /** Offered to a free user who has met the limit. */
  onUpgrade?: () => void;
}

/** What is left and when it comes back: quiet while there is some, a notice once there is none. */
export function AllowanceNote({ permission, today, onUpgrade }: AllowanceNoteProps) {
  const { title, detail } = describeAllowance(permission, today);
  if (permission.isAllowed) {
    return (
      <View accessible>
        <Text variant="secondary" className="text-center font-medium text-foreground">
          {title}
        </Text>
        <Text variant="caption" className="text-center">
          {detail}
        </Text>
      </View>
    );
  }
  const canUpgrade = onUpgrade && permission.tier === 'free';
  return (
    <Notice
      title={title}
      message={detail}
      icon={permission.quota ? Hourglass : Lock}
      action={canUpgrade ? { label: 'Upgrade to Pro', onPress: onUpgrade } : undefined}
    />
  );
}
