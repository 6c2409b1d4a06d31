// One module to load late. Were each screen loaded by itself, the bundler would put what they share, the CSV
// library included, into the app's first download.
export { ExportScreen } from './export-screen';
export { ImportScreen } from './import-screen';
