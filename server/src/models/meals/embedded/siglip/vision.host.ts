// The photo model's thread. onnxruntime-node computes on the thread that calls it, so it gets one of its own.
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { messageOf } from '../../../../apiError';
import { eightBitLinear } from './eightBitLinear';
import { startSession } from './session';
import { INPUT_SIZES, describeVisionTower } from './visionTower';

export interface VisionRequest {
  pixels: Uint8Array;
  port: MessagePort;
}

export type VisionReply = { output: Float32Array } | { error: string };

void startSession(String(workerData), (graph) => describeVisionTower(graph, eightBitLinear)).then((run) => {
  parentPort?.on('message', ({ pixels, port }: VisionRequest) => {
    void run(pixels, INPUT_SIZES)
      .then(
        (output): VisionReply => ({ output }),
        (error: unknown): VisionReply => ({ error: messageOf(error) }),
      )
      .then((reply) => port.postMessage(reply));
  });
  parentPort?.postMessage('ready');
});
