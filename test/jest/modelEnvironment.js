const { TestEnvironment } = require('jest-environment-node');
const onnxRuntime = require('onnxruntime-web');

/** ONNX Runtime loads WebAssembly with import(), which fails inside Jest's sandbox. */
module.exports = class ModelEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    // The runtime checks tensor data with instanceof, so both sides need the same constructors.
    Object.assign(this.global, { onnxRuntime, Int32Array, Float32Array, Uint8Array });
  }
};
