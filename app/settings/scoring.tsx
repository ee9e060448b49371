export { ScoringScreen as default } from '../../src/screens/settingsInfo/ScoringScreen';
