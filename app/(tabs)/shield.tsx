export { ShieldScreen as default } from '../../src/screens/shield/ShieldScreen';
