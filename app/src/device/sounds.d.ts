declare module '*.wav' {
  /** An address in a browser, and on a phone a handle that the players accept as one. */
  const source: string;
  export default source;
}
