import { toLexicon } from './lexicon';
import { toWeigher } from './portionModel';
import fingerprint from './trained/fingerprint.json';
import habits from './trained/habits.json';
import portionModel from './trained/portionModel.json';
import textVectors from './trained/textVectors.json';
import { unpack } from './vectors';

/** All that `npm run train:meals` has learnt, ready for use. */
export const loadKnowledge = () => ({
  lexicon: toLexicon(textVectors, habits),
  weigh: toWeigher(portionModel.regression),
  calibration: portionModel.calibration,
  /** The axes are those along which foods' names differ, so a fingerprint keeps little of the table or the room. */
  fingerprint: { model: fingerprint.model, axes: fingerprint.axes.map(unpack) },
});

export type Knowledge = ReturnType<typeof loadKnowledge>;
