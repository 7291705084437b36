import type { Hub } from '../../../../config/config';

export const MODEL_NAME = 'google/siglip-base-patch16-224';
const REVISION = '7fd15f0689c79d79e38b1c2e2e2370a7bf2761ed';

/** The tensors whose names start with `prefix`. `sha256` is of the file that they make by themselves. */
export interface Tower {
  prefix: string;
  sha256: string;
}

export const TOWERS = {
  vision: {
    prefix: 'vision_model',
    sha256: '93bb59e44b8720b675dab23d135ca18ee0acf8f8581e442725016908b2e6c5c1',
  },
  text: { prefix: 'text_model', sha256: '825e4b23365dcfbc5b2f34c527ed55589a6c1dd698940a8e58ee4d02c2cdb693' },
} satisfies Record<string, Tower>;

export const hubUrl = (hub: Hub, file: string): string =>
  `${hub.url}/${MODEL_NAME}/resolve/${REVISION}/${file}`;
