export { PrivacyScreen as default } from '../../src/screens/settingsInfo/PrivacyScreen';
