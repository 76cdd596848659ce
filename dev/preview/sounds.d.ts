declare module '*.wav' {
  /** The web build exports a sound as its URL. */
  const url: string;
  export default url;
}
