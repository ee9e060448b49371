export { CreditsScreen as default } from '../../src/screens/settingsInfo/CreditsScreen';
