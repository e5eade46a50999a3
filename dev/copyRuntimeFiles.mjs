// Copies the WebAssembly runtimes that Metro cannot bundle into the directory that it serves.
import { cpSync } from 'node:fs';
import path from 'node:path';

const RUNTIME_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'onnxruntime-web/dist/ort.wasm.bundle.min.mjs',
  'onnxruntime-web/dist/ort-wasm-simd-threaded.wasm',
];

for (const runtimeFile of RUNTIME_FILES) {
  cpSync(
    new URL(`../node_modules/${runtimeFile}`, import.meta.url),
    new URL(`public/${path.basename(runtimeFile)}`, import.meta.url),
  );
}
