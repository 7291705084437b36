import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Announcement } from '@/components/Announcement';
import { Button, LinkButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { cancelArchiveJob, useArchive, type ArchiveJob, type ArchiveOutcome } from '@/stores/archive.store';
import { describeOutcome } from './wording';

const DOING: Record<ArchiveJob, string> = { save: 'Packing your data', restore: 'Restoring' };

function Progress({ label, share }: { label: string; share: number }) {
  const percent = Math.floor(share * 100);
  return (
    <View>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        aria-valuemin={0}
        aria-valuemax={100}
        accessible
        className="h-2 overflow-hidden rounded-full bg-default"
      >
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="secondary">{`${label}, ${percent}%. Keep the app open.`}</Text>
        {share < 1 && <LinkButton label="Cancel" onPress={cancelArchiveJob} />}
      </View>
    </View>
  );
}

function Outcome({ job, outcome }: { job: ArchiveJob; outcome: ArchiveOutcome }) {
  const wording = describeOutcome(job, outcome);
  return (
    <>
      <Notice {...wording} icon={wording.tone === 'success' ? CircleCheck : TriangleAlert} />
      {wording.tone !== 'danger' && <Announcement message={wording.title} />}
    </>
  );
}

interface JobCardProps {
  job: ArchiveJob;
  icon: LucideIcon;
  title: string;
  text: string;
  action: string;
  onStart: () => Promise<void>;
}

export function JobCard({ job, icon, title, text, action, onStart }: JobCardProps) {
  const { running, ended } = useArchive();
  const share = running?.job === job ? running.share : null;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={icon} />
        <Text variant="cardTitle" role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="secondary">{text}</Text>
      {share === null ? (
        <Button
          label={action}
          variant={job === 'save' ? 'primary' : 'tertiary'}
          isBusy={running?.job === job}
          isDisabled={running !== null}
          onPress={() => void onStart()}
        />
      ) : (
        <Progress label={DOING[job]} share={share} />
      )}
      {ended?.job === job && <Outcome {...ended} />}
    </Card>
  );
}
