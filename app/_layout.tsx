export { RenderFailureScreen as ErrorBoundary } from '../src/screens/failure/RenderFailureScreen';
export { RootLayout as default } from '../src/shell/RootLayout';
