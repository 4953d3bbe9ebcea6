/** What importing a file gives: its number in a phone's bundle, and its address on the web. */
type BundledFile = number | string;

declare module '*.wav' {
  const file: BundledFile;
  export default file;
}

declare module '*.woff2' {
  const url: string;
  export default url;
}
