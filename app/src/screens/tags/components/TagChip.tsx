import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import { Icon } from '@/components/Icon';
import { tagIcon } from '@/components/tagIcons';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';

interface TagChipProps {
  tag: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TagChip({ tag, isOn, onChange }: TagChipProps) {
  return (
    <Tappable
      role="checkbox"
      aria-label={tag}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={cn(
        'max-w-full flex-row items-center gap-2 rounded-3xl px-4 py-1.5',
        isOn ? 'bg-accent' : 'bg-fill',
      )}
    >
      <Icon icon={isOn ? Check : tagIcon(tag)} size={18} color={isOn ? 'accent-foreground' : 'muted'} />
      <Text variant="strong" className={cn('shrink', isOn && 'text-accent-foreground')}>
        {tag}
      </Text>
    </Tappable>
  );
}
