import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, IconDisc } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';

export function CameraTile({ onPress }: { onPress: () => void }) {
  return (
    <Tappable
      aria-label="Camera"
      accessibilityHint="Estimates a meal from a photo"
      onPress={() => onPress()}
      className="w-full items-center rounded-3xl bg-accent px-4 py-5"
    >
      <View className="mb-2 size-16 items-center justify-center rounded-full bg-accent-foreground/15">
        <Icon icon={Camera} color="accent-foreground" size={32} strokeWidth={1.75} />
      </View>
      <Text variant="cardTitle" className="text-accent-foreground">
        Camera
      </Text>
      <Text variant="secondary" className="text-center text-accent-foreground">
        Get calories and macros from a photo
      </Text>
    </Tappable>
  );
}

interface TileProps {
  icon: LucideIcon;
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

export function Tile({ icon, label, isBusy = false, onPress }: TileProps) {
  return (
    <Tappable aria-label={label} disabled={isBusy} onPress={() => onPress()} className="min-w-[45%] grow">
      <Card className="flex-row items-center justify-center gap-2.5 px-3">
        {isBusy ? <ActivityIndicator aria-hidden className="size-9" /> : <IconDisc icon={icon} />}
        <Text variant="strong">{label}</Text>
      </Card>
    </Tappable>
  );
}
