const MAX_XML_GB = 16;
export const MAX_XML_BYTES = MAX_XML_GB * 1e9;

const MESSAGES = {
  empty: 'The file is empty.',
  foreign: 'This is not an Apple Health export: choose export.zip, or the export.xml inside it.',
  clinical: 'This is the clinical document export_cda.xml: choose export.zip, or the export.xml inside it.',
  truncated: 'The export stops before its end, so export or copy it again.',
  damaged: 'The export is damaged, so export or copy it again.',
  damagedZip: 'The zip is cut short or damaged, so export or copy it again.',
  encrypted: 'The zip has a password, so unpack it and choose the export.xml inside.',
  tooLarge: `The export holds more than ${MAX_XML_GB} GB of XML, which is the limit.`,
  noData: 'The export holds no readable activity, heart, sleep or nutrition data.',
} as const;

/** A fault of the file. Its message is fit for the user. */
export class ExportError extends Error {
  override readonly name = 'ExportError';
  readonly reason: keyof typeof MESSAGES;

  constructor(reason: keyof typeof MESSAGES, detail: string | null = null) {
    super(detail ? `${MESSAGES[reason]} ${detail}` : MESSAGES[reason]);
    this.reason = reason;
  }
}
