/** Something that the user can put right. Only its message is printed. */
export class UsageError extends Error {}
