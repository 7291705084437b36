import Info from 'lucide-react-native/icons/info';
import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { useRootNavigation, type RootRoutes } from '@/routes';

/** Sits in a card's upper right corner, over whatever else can be tapped there. */
export const MethodButton = memo(function MethodButton({
  score,
  title,
}: RootRoutes['Method'] & { title: string }) {
  const navigation = useRootNavigation();
  return (
    <View className="absolute right-1 top-1.5">
      <IconButton
        icon={Info}
        label={`How this is calculated: ${title}`}
        onPress={() => navigation.navigate('Method', { score })}
        isPlain
      />
    </View>
  );
});
