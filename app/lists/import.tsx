export { IocImportScreen as default } from '../../src/screens/iocImport/IocImportScreen';
