import { ARCHIVE_LIMITS } from './limits';

const MESSAGES = {
  foreign: 'This is not a file saved by Health Trends.',
  damaged: 'This file is damaged or incomplete, so copy or save it again.',
  encrypted: 'This zip has a password, so choose the file as the app saved it.',
  unsupported:
    'This zip was packed in a way that the app cannot read, so choose the file as the app saved it.',
  newer: 'This file was saved by a newer version of Health Trends, so update the app first.',
  oversized: `This file is larger than the ${ARCHIVE_LIMITS.bytes / 1e9} GB that can be restored.`,
  overfull: 'This file holds more than the app can restore.',
} as const;

/** Why a file is refused. The message is fit to show. */
export class ArchiveError extends Error {
  constructor(readonly reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
    this.name = 'ArchiveError';
  }
}
