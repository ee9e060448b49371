import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { createFramePageInspector } from '../../../dev/standIns/createFramePageInspector';

const inspector = createFramePageInspector();
const root = createRoot(document.body.appendChild(document.createElement('div')));
flushSync(() => root.render(<inspector.Host />));

Object.assign(window, {
  inspectPage: (request) => inspector.inspectPage({ ...request, signal: new AbortController().signal }),
});
