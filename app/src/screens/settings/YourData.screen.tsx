import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import { useEffect } from 'react';
import { Text } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import { forgetArchiveOutcome, restoreData, saveData } from '@/stores/archive.store';
import { JobCard } from './yourData/JobCard';

export function YourDataScreen() {
  useEffect(() => forgetArchiveOutcome, []);
  return (
    <Page>
      <JobCard
        job="save"
        icon={Share}
        title="Save a copy"
        text="One zip with your meals, photos, own foods, tags, notes, reports and settings, and your days and meals as CSV files for a spreadsheet."
        action="Save your data"
        onStart={saveData}
      />
      <JobCard
        job="restore"
        icon={ArchiveRestore}
        title="Restore a copy"
        text="Adds what this phone lacks. Nothing here is deleted, and nothing is doubled in the Log or in Health."
        action="Choose a file"
        onStart={restoreData}
      />
      <Text variant="caption" className="px-2">
        The file has no password and holds health figures, so keep it somewhere private. Your subscription and
        what you have agreed to upload are not in it.
      </Text>
    </Page>
  );
}
