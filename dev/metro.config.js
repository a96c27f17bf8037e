const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// tesseract.js loads these from a CDN by default. Expo serves and exports public/ as it is.
const OCR_FILE_PATHS = [
  require.resolve('tesseract.js/dist/worker.min.js'),
  require.resolve('tesseract.js-core/tesseract-core-simd-lstm.wasm.js', { paths: [require.resolve('tesseract.js')] }),
  require.resolve('@tesseract.js-data/chi_sim/4.0.0_best_int/chi_sim.traineddata.gz'),
  require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
  require.resolve('@tesseract.js-data/jpn/4.0.0_best_int/jpn.traineddata.gz'),
];
for (const filePath of OCR_FILE_PATHS) {
  cpSync(filePath, path.join(__dirname, 'public/ocr', path.basename(filePath)));
}

// pdfjs-dist uses import.meta, which Metro cannot bundle, and loads its worker, fonts and character maps by URL.
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
const PDFJS_PATHS = ['legacy/build/pdf.min.mjs', 'legacy/build/pdf.worker.min.mjs', 'cmaps', 'standard_fonts', 'wasm'];
for (const relativePath of PDFJS_PATHS) {
  const outputPath = path.join(__dirname, 'public/pdfjs', path.basename(relativePath));
  cpSync(path.join(PDFJS_DIRECTORY, relativePath), outputPath, { recursive: true });
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
