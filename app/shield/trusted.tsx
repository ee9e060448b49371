export { TrustedSitesScreen as default } from '../../src/screens/shieldTrustedSites/TrustedSitesScreen';
