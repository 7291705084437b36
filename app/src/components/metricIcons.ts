import type { MetricId } from '@health-trends/core/scores';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Beef from 'lucide-react-native/icons/beef';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Timer from 'lucide-react-native/icons/timer';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import Wind from 'lucide-react-native/icons/wind';

export const METRIC_ICONS: Record<MetricId, LucideIcon> = {
  steps: Footprints,
  activeKcal: Flame,
  workoutMinutes: Timer,
  hrv: Activity,
  restingHr: Heart,
  vo2max: Wind,
  sleepMinutes: MoonStar,
  sleepEfficiency: BedDouble,
  dietKcal: Utensils,
  protein: Beef,
  carbs: Wheat,
  fat: Droplet,
  recovery: BatteryCharging,
  loadRatio: Dumbbell,
  stressIndex: Gauge,
  activityScore: Footprints,
  heartScore: Heart,
  sleepScore: MoonStar,
  nutritionScore: Utensils,
};
