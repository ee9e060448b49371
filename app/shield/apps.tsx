export { ShieldAppsScreen as default } from '../../src/screens/shieldApps/ShieldAppsScreen';
