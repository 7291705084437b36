import type { UploadKind } from '@health-trends/core/model';
import { ABOUT_UPLOADS, UPLOADS } from '@/format/consent';
import { ask } from './prompt/ask';

/** Says what leaves the phone, and resolves to whether the user agrees. */
export async function askConsent(kind: UploadKind): Promise<boolean> {
  const { question, sent } = UPLOADS[kind];
  const choice = await ask({
    title: question,
    message: `What is sent: ${sent}\n\n${ABOUT_UPLOADS} You can withdraw this in Settings.`,
    choices: [{ label: 'Allow' }],
    cancelLabel: 'Not now',
  });
  return choice !== null;
}
