import type { STANDARD_TAGS } from '@health-trends/core/tags';
import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Plane from 'lucide-react-native/icons/plane';
import Tag from 'lucide-react-native/icons/tag';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wine from 'lucide-react-native/icons/wine';
import Zap from 'lucide-react-native/icons/zap';

const ICONS = new Map(
  Object.entries({
    Sick: Thermometer,
    Alcohol: Wine,
    'Late caffeine': Coffee,
    Travel: Plane,
    Stress: Zap,
  } satisfies Record<(typeof STANDARD_TAGS)[number], LucideIcon>),
);

export const tagIcon = (tag: string): LucideIcon => ICONS.get(tag) ?? Tag;
