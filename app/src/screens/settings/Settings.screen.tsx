import { DISCLAIMER, type Units } from '@health-trends/core/model';
import BookOpen from 'lucide-react-native/icons/book-open';
import Target from 'lucide-react-native/icons/target';
import { View } from 'react-native';
import { ListRow, ListSection } from '@/components/List';
import { Pills } from '@/components/Pills';
import { formatNumber } from '@/format/numbers';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/routes';
import { updateSettings, useSettings } from '@/stores/settings.store';
import { AutoScanSection } from './components/AutoScanSection';
import { EraseSection } from './components/EraseSection';
import { HealthSection } from './components/HealthSection';
import { PlanSection } from './components/PlanSection';
import { UploadsSection } from './components/UploadsSection';

const UNITS: { value: Units; label: string }[] = [
  { value: 'metric', label: 'Metric (g)' },
  { value: 'imperial', label: 'Imperial (oz)' },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { kcalTarget, proteinTarget, units } = useSettings();
  return (
    <Page>
      <PlanSection />
      <ListSection heading="Nutrition">
        <ListRow
          icon={Target}
          title="Daily targets"
          description={`${formatNumber(kcalTarget)} kcal, ${proteinTarget} g of protein`}
          onPress={() => navigation.navigate('Targets')}
        />
        <View className="p-4">
          <Pills
            label="Units"
            options={UNITS}
            selected={units}
            onSelect={(value) => updateSettings({ units: value })}
          />
        </View>
      </ListSection>
      <AutoScanSection />
      <HealthSection />
      <UploadsSection />
      <ListSection heading="About">
        <ListRow title="Not medical advice" description={DISCLAIMER} />
        <ListRow icon={BookOpen} title="Data and credits" onPress={() => navigation.navigate('About')} />
      </ListSection>
      <EraseSection />
    </Page>
  );
}
