import { useEffect, useSyncExternalStore, type ComponentType, type ReactNode } from 'react';
import type { PageInspector } from '../PageInspector';
import { InspectionQueue, type SandboxSession } from './InspectionQueue';

export interface SandboxViewProps {
  session: SandboxSession;
}

/** `SandboxView` is mounted anew for each page and only while it runs, so no page inherits another's state. */
export function createPageInspector(SandboxView: ComponentType<SandboxViewProps>): PageInspector {
  const queue = new InspectionQueue();

  function Host(): ReactNode {
    const session = useSyncExternalStore(queue.subscribe, queue.getSession);
    useEffect(() => queue.registerHost(), []);
    return session && <SandboxView key={session.id} session={session} />;
  }

  return { Host, inspectPage: (request) => queue.inspectPage(request) };
}
