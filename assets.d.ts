declare module '*.onnx' {
  /** Metro's reference to the bundled file, for Asset.fromModule. */
  const asset: number;
  export default asset;
}
