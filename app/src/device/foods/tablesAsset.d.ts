declare module '@health-trends/core/foods.txt' {
  /** Metro's handle of the asset. */
  const asset: number;
  export default asset;
}
