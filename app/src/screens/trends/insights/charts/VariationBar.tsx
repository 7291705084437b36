import { View } from 'react-native';

/** The picture is this much wider than the larger of the two, so the marker is never at its edge. */
const ROOM = 1.3;

/** A difference as a marker, over the band around zero that ordinary variation fills. */
export function VariationBar({ difference, margin }: { difference: number; margin: number }) {
  const reach = ROOM * Math.max(Math.abs(difference), margin) || 1;
  const placeOf = (value: number) => `${50 + (50 * value) / reach}%` as const;
  return (
    <View aria-hidden className="h-6 justify-center">
      <View className="h-0.5 rounded-full bg-border" />
      <View
        className="absolute h-3 rounded-full bg-muted/25"
        style={{ left: placeOf(-margin), right: placeOf(-margin) }}
      />
      <View className="absolute left-1/2 -ml-px h-5 w-0.5 rounded-full bg-muted" />
      <View
        className="absolute -ml-2.5 size-5 rounded-full border-4 border-surface bg-accent"
        style={{ left: placeOf(difference) }}
      />
    </View>
  );
}
