import * as z from 'zod';

const chatMessageSchema = z.object({ role: z.enum(['system', 'user', 'assistant']), content: z.string() });

export const hostRequestSchema = z.object({ chat: z.array(chatMessageSchema), maxTokens: z.int() });
export type HostRequest = z.infer<typeof hostRequestSchema>;

export const hostReplySchema = z.union([z.object({ text: z.string() }), z.object({ error: z.string() })]);
export type HostReply = z.infer<typeof hostReplySchema>;
