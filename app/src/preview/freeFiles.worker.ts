// Answers once no other worker holds the database's files. Only a worker can open them as SQLite does.
const RETRY_MS = 50;
/** Chromium ends a closed page's workers within 2 s. After this, the app reports the failure itself. */
const GIVE_UP_MS = 10_000;

type WorkerFile = FileSystemFileHandle & { createSyncAccessHandle(): Promise<{ close(): void }> };

async function openEachFile(folder: FileSystemDirectoryHandle): Promise<void> {
  for await (const entry of folder.values()) {
    if (entry.kind === 'directory') await openEachFile(entry);
    else (await (entry as WorkerFile).createSyncAccessHandle()).close();
  }
}

function answerWhenFree(): void {
  navigator.storage
    .getDirectory()
    .then(openEachFile)
    .then(
      () => postMessage(null),
      () => (performance.now() < GIVE_UP_MS ? setTimeout(answerWhenFree, RETRY_MS) : postMessage(null)),
    );
}

answerWhenFree();

export {};
