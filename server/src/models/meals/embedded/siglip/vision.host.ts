// The photo model's thread. onnxruntime-node computes on the thread that calls it, so it gets one of its own.
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { messageOf } from '../../../../apiError';
import { eightBitLinear } from './eightBitLinear';
import { startSession } from './session';
import { INPUT_SIZES, describeVisionTower } from './visionTower';

export interface VisionSetup {
  weightsPath: string;
  texts: readonly Float32Array[];
}

export interface VisionRequest {
  pixels: Uint8Array;
  port: MessagePort;
}

export type VisionReply = { output: Float32Array } | { error: string };

const { weightsPath, texts } = workerData as VisionSetup;

void startSession(weightsPath, (graph) => describeVisionTower(graph, eightBitLinear, texts)).then((run) => {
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
