import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ask } from '@/components/prompt/ask';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { eraseAll, type Leftover } from '@/stores/erase.store';

const KEPT = 'Only your subscription and the count of analyses and reports you have used are kept.';
const WITH_HEALTH = 'Delete, and remove from Health';

const LEFTOVERS: Record<Leftover, string> = {
  photos: 'Some meal photos could not be removed. Delete all app data again to retry.',
  healthSamples: 'Meals saved to Health could not be removed. You can delete them in the Health app.',
};

const tell = (title: string, message: string) => ask({ title, message, choices: [], cancelLabel: 'OK' });

export function EraseSection() {
  const [isErasing, setIsErasing] = useState(false);

  async function confirmAndErase() {
    const choice = await ask({
      title: 'Delete all app data?',
      message: `This deletes your meals, photos, own foods, tags, notes, reports, settings and the app’s copy of your health data. It cannot be undone. ${KEPT}\n\nThe meals that this app saved to Health can be removed too. Nothing else in Health is touched.`,
      choices: [
        { label: 'Delete app data only', isDestructive: true },
        { label: WITH_HEALTH, isDestructive: true },
      ],
    });
    if (!choice) return;
    setIsErasing(true);
    const leftovers = await eraseAll(choice === WITH_HEALTH).catch(() => null);
    if (!leftovers)
      await tell('Your data could not be deleted', 'Free some storage on your phone, then try again.');
    else if (leftovers.length === 0) showToast('All app data has been deleted.');
    else await tell('Not everything was deleted', leftovers.map((it) => LEFTOVERS[it]).join('\n\n'));
  }

  return (
    <View className="gap-2">
      <Button
        label="Delete all app data"
        variant="danger-soft"
        icon={Trash}
        isBusy={isErasing}
        onPress={() => void confirmAndErase()}
      />
      <Text variant="caption" className="px-2 text-center">
        {KEPT}
      </Text>
    </View>
  );
}
