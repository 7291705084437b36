// saxen ships no types. These are the parts that we call.
declare module 'saxen' {
  export type Attributes = Partial<Record<string, string>>;

  export class Parser {
    on(event: 'openTag', listener: (name: string, attributes: () => Attributes) => void): this;
    on(event: 'closeTag' | 'warn' | 'error', listener: () => void): this;
    parse(xml: string): Error | null;
    stop(): void;
  }

  export function decode(text: string): string;
}
