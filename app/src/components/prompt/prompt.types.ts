export interface Prompt<Choice extends string> {
  title: string;
  message?: string;
  choices: readonly { label: Choice; isDestructive?: boolean }[];
  cancelLabel?: string;
}
