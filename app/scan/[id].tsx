export { ScanResultScreen as default } from '../../src/screens/scanResult/ScanResultScreen';
