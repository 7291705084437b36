import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/Text';
import { Picture, type Scene } from './Picture';

const PAGES = [1, 2, 3];
/** On a shorter screen the picture would push the buttons out of view. */
const HEIGHT_FOR_PICTURE = 640;

interface SlideProps {
  page: number;
  scene: Scene;
  title: string;
  text: string;
  /** What stands between the text and the buttons. */
  extra?: ReactNode;
  children: ReactNode;
}

export function Slide({ page, scene, title, text, extra, children }: SlideProps) {
  const { top, bottom } = useSafeAreaInsets();
  const hasPicture = useWindowDimensions().height >= HEIGHT_FOR_PICTURE;
  return (
    <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-5 p-5">
        {hasPicture && <Picture {...scene} />}
        <View className="grow justify-center gap-4">
          <Text variant="statistic" role="heading" className="text-center">
            {title}
          </Text>
          <Text className="text-center">{text}</Text>
          {extra}
        </View>
        <View
          accessible
          role="img"
          aria-label={`Page ${page} of ${PAGES.length}`}
          className="flex-row justify-center gap-2"
        >
          {PAGES.map((dot) => (
            <View
              key={dot}
              className={cn('size-2 rounded-full', dot === page ? 'bg-accent' : 'bg-separator')}
            />
          ))}
        </View>
        <View className="gap-3">{children}</View>
      </ScrollView>
    </View>
  );
}
