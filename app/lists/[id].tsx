export { IocEditorScreen as default } from '../../src/screens/iocEditor/IocEditorScreen';
