import PencilLine from 'lucide-react-native/icons/pencil-line';
import Scale from 'lucide-react-native/icons/scale';
import Scan from 'lucide-react-native/icons/scan';
import { ListRow, ListSection } from '@/components/List';

export function PhotoTips() {
  return (
    <ListSection
      heading="For a closer estimate"
      footnote="Meals that you log will be listed here, to repeat in one tap."
    >
      <ListRow
        icon={Scan}
        title="Show the whole plate"
        description="From above, with nothing else in view."
      />
      <ListRow
        icon={PencilLine}
        title="Add a note"
        description="Say what a photo cannot, such as a weight."
      />
      <ListRow icon={Scale} title="Check the portions" description="You can correct them before you save." />
    </ListSection>
  );
}
