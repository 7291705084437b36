import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower';
import Footprints from 'lucide-react-native/icons/footprints';
import Kayak from 'lucide-react-native/icons/kayak';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import Timer from 'lucide-react-native/icons/timer';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';

/** Where HealthKit's own name does not read well. */
const NAMES = new Map([
  ['highIntensityIntervalTraining', 'HIIT'],
  ['traditionalStrengthTraining', 'Strength training'],
  ['functionalStrengthTraining', 'Functional strength'],
  ['mixedMetabolicCardioTraining', 'Mixed cardio'],
  ['crossCountrySkiing', 'Cross-country skiing'],
  ['swimBikeRun', 'Multisport'],
  ['other', 'Workout'],
]);

/** The first that matches a sport's name. */
const ICONS: [RegExp, LucideIcon][] = [
  [/running|trackAndField/, SportShoe],
  [/walking|stair|elliptical/, Footprints],
  [/cycling/i, Bike],
  [/swimming|water/i, WavesLadder],
  [/strength|coreTraining|crossTraining/i, Dumbbell],
  [/hiking|climbing/, Mountain],
  [/yoga|pilates|mindAndBody|taiChi|flexibility/, Flower],
  [/rowing|paddle|sailing|surfing/, Kayak],
  [/skiing|snow|skating/i, Snowflake],
  [/dance|barre/i, Music],
  [/ball|soccer|tennis|rugby|squash/i, Volleyball],
];

/** "tableTennis" becomes "Table tennis", so a sport that iOS adds later needs no entry. */
export function nameOfSport(sport: string): string {
  const words = sport.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`).trim() || 'workout';
  return NAMES.get(sport) ?? words.charAt(0).toUpperCase() + words.slice(1);
}

export const iconOfSport = (sport: string): LucideIcon =>
  ICONS.find(([pattern]) => pattern.test(sport))?.[1] ?? Timer;
