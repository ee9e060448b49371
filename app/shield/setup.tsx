export { ShieldSetupScreen as default } from '../../src/screens/shieldSetup/ShieldSetupScreen';
