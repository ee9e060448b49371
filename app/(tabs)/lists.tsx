export { IocListsScreen as default } from '../../src/screens/iocLists/IocListsScreen';
