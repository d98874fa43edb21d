declare module '*.png' {
  /** Metro's asset ID. */
  const assetId: number;
  export default assetId;
}
