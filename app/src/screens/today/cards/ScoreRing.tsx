import { MAX_SCORE } from '@health-trends/core/scores';
import { Ring } from '@/components/charts/Ring';
import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/colors';

/** So that a score of 0 leaves a dot, and does not look like no score. */
const LEAST_SHARE = 0.001;

export function ScoreRing({ score, color }: { score: number; color: ColorName }) {
  const whole = Math.round(score);
  return (
    <Ring
      size="small"
      share={Math.max(LEAST_SHARE, score / MAX_SCORE)}
      color={color}
      summary={`${whole} of ${MAX_SCORE}`}
    >
      <Text variant="hero" allowFontScaling={false} className="text-[36px] leading-[44px]">
        {whole}
      </Text>
    </Ring>
  );
}
