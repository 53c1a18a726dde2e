/** Metro gives an asset as its number. */
declare module '*.bin' {
  const asset: number;
  export default asset;
}
