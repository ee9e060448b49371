import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createStandIns } from '../../dev/standIns/createStandIns';
import { FakeClock } from '../../dev/standIns/FakeClock';
import type { Dependencies } from '../../src/platform/Dependencies';
import { createServices, type Services } from '../../src/services/createServices';
import { createNodeFetch } from '../server/createNodeFetch';
import { FIXTURE_ADDRESS, isFixtureHost } from '../server/fixtureHosts';
import { startTestServer, type TestServer } from '../server/startTestServer';
import { FakeFileStore } from './FakeFileStore';
import { FakePageInspector } from './FakePageInspector';
import { FakeSystemActions } from './FakeSystemActions';
import { openNodeDatabase, type NodeSqlExecutor } from './openNodeDatabase';

/** A phone for tests and benchmarks: the real services on a real SQLite file and a loopback server. */
export class TestDevice {
  private readonly directory = mkdtempSync(join(tmpdir(), 'pretap-'));
  private connection: NodeSqlExecutor | null = null;

  readonly databasePath = join(this.directory, 'pretap.db');
  readonly standIns = {
    ...createStandIns(),
    clock: new FakeClock(),
    fileStore: new FakeFileStore(),
    pageInspector: new FakePageInspector(),
    systemActions: new FakeSystemActions(),
  };
  /** Hosts served by the test server besides the fixture hosts, such as `bit.ly`. They are never resolved. */
  readonly extraHosts = new Set<string>();
  /** What `resolveHost` answers for a host name, in place of a public address. */
  readonly addressesByHost = new Map<string, string[]>();
  /** Every URL handed to `fetch`, whether or not it was served. */
  readonly requestedUrls: string[] = [];
  services: Services;

  private constructor(
    readonly server: TestServer,
    private readonly overrides: Partial<Dependencies>,
  ) {
    this.services = createServices(this.createDependencies());
  }

  static async create(overrides: Partial<Dependencies> = {}): Promise<TestDevice> {
    return new TestDevice(await startTestServer(), overrides);
  }

  /** Simulates process death: the old services lose their database, and new ones open the same file. */
  restartProcess(): void {
    this.endProcess();
    this.services = createServices(this.createDependencies());
  }

  /** The bytes of the database file and its write-ahead log, for searching. */
  readDatabaseFiles(): string {
    return readdirSync(this.directory)
      .map((fileName) => readFileSync(join(this.directory, fileName), 'latin1'))
      .join('');
  }

  async dispose(): Promise<void> {
    this.endProcess();
    await this.server.close();
    rmSync(this.directory, { recursive: true });
  }

  private endProcess(): void {
    this.services.shield.stop();
    this.connection?.close();
    this.connection = null;
  }

  private createDependencies(): Dependencies {
    return {
      ...this.standIns,
      createUuid: randomUUID,
      openDatabase: async () => (this.connection = openNodeDatabase(this.databasePath)),
      resolveHost: async (hostname) => this.addressesByHost.get(hostname) ?? [FIXTURE_ADDRESS],
      fetch: createNodeFetch((url) => {
        this.requestedUrls.push(url.href);
        const isServed = isFixtureHost(url.hostname) || this.extraHosts.has(url.hostname);
        return isServed ? `http://127.0.0.1:${this.server.port}` : null;
      }),
      ...this.overrides,
    };
  }
}
