/** A browser has no photo library, so there the same file stands for the same photo. */
export const assetIdOfFile = ({ name, size }: File): string => `${name}:${size}`;
