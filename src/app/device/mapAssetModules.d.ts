declare module '*.html' {
  const assetId: number;
  export default assetId;
}

declare module '*.pmtiles' {
  const assetId: number;
  export default assetId;
}
