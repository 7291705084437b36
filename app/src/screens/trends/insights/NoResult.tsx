import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import type { InsightId } from '@/routes/health.routes';
import { INSIGHTS } from './insights';

export function NoResult({ insight, ...words }: { insight: InsightId; title: string; message: string }) {
  return (
    <Card>
      <EmptyState icon={INSIGHTS[insight].icon} {...words} />
    </Card>
  );
}
