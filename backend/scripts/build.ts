import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };

// These load a native or WebAssembly binary from their own directory.
const READER_BINARY_PACKAGES = ['@embedpdf/pdfium', 'onnxruntime-node', 'sharp', 'zxing-wasm'];

// The other workspaces' libraries are bundled, because npm may install them where dist/ cannot
// resolve them.
const ownDependencies = Object.keys(packageJson.dependencies).filter(
  (name) => !name.startsWith('@cuadre/'),
);

await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: { server: 'src/server.ts', 'reader-child': '@cuadre/reader/child' },
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: [...ownDependencies, ...READER_BINARY_PACKAGES],
  // Bundled CommonJS modules call `require` for Node's built-in modules.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
  logLevel: 'info',
});
