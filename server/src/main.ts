import { messageOf } from './apiError';
import { startServer } from '.';

startServer().then(
  (server) => {
    // A download under way would keep the process alive, so it exits by hand.
    const stop = () => void server.close().then(() => process.exit());
    process.once('SIGINT', stop).once('SIGTERM', stop);
  },
  (error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  },
);
