import { messageOf } from './apiError';
import { closeOnSignals, startServer } from '.';

startServer().then(closeOnSignals, (error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
