import { ask } from '@/components/prompt/ask';
import { showToast } from '@/components/toast';
import { deleteReport, type StoredReport } from '@/stores/reports.store';

/** Resolves to whether the report is gone. A failed one holds nothing, and goes without a question. */
export async function confirmDelete({ id, status }: StoredReport): Promise<boolean> {
  const isWanted =
    status !== 'done' ||
    (await ask({
      title: 'Delete this report?',
      message: 'This cannot be undone, and it does not give you another report.',
      choices: [{ label: 'Delete', isDestructive: true }],
    }));
  if (!isWanted) return false;
  try {
    await deleteReport(id);
    return true;
  } catch {
    showToast('The report could not be deleted. Try again.');
    return false;
  }
}
