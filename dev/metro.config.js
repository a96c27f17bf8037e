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

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
