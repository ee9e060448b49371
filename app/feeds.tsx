export { FeedSourcesScreen as default } from '../src/screens/feedSources/FeedSourcesScreen';
