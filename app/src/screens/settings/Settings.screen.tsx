import { DISCLAIMER, type Units } from '@health-trends/core/model';
import BookOpen from 'lucide-react-native/icons/book-open';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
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
      <ListSection heading="Your data">
        <ListRow
          icon={FolderArchive}
          title="Save or restore"
          description="For a new phone, or a spreadsheet."
          onPress={() => navigation.navigate('YourData')}
        />
      </ListSection>
      <UploadsSection />
      <ListSection heading="About">
        <ListRow title="Not medical advice" description={DISCLAIMER} />
        <ListRow icon={ShieldCheck} title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <ListRow icon={ScrollText} title="Terms" onPress={() => navigation.navigate('Terms')} />
        <ListRow icon={BookOpen} title="Data and credits" onPress={() => navigation.navigate('About')} />
      </ListSection>
      <EraseSection />
    </Page>
  );
}
