export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns a function that stops listening. */
  onChange(listener: (isOnline: boolean) => void): () => void;
  /** Sends a request to a path of the app's backend. */
  send(path: string, request: RequestInit): Promise<Response>;
}
