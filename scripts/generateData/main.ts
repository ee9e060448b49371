// Usage: npm run generate:data
// Rebuilds assets/data/generated from the dev dependencies. The classifier's weights come from `npm run train`.
import { buildConfusables } from './buildConfusables';
import { buildDictionary } from './buildDictionary';
import { buildProductDomains, buildShorteners, buildTopDomains } from './buildDomainLists';
import { buildLetterModel } from './buildLetterModel';
import { buildWordFilter } from './buildWordFilter';
import { generateTrackers } from './generateTrackers';
import { writeGeneratedData } from './writeGeneratedData';

writeGeneratedData('topDomains', buildTopDomains());
writeGeneratedData('productDomains', buildProductDomains());
writeGeneratedData('shorteners', buildShorteners());
writeGeneratedData('confusables', buildConfusables());
writeGeneratedData('letterModel', buildLetterModel());
writeGeneratedData('wordFilter', buildWordFilter());
generateTrackers();
// The dictionary depends on the protected names, which include the top domains written above.
writeGeneratedData('dictionary', buildDictionary());
