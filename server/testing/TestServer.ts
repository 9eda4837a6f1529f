import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { closeAllClients } from './clients';
import { TestDatabase } from './TestDatabase';

/** The production bundle in a child process, on a free loopback port. */
export class TestServer {
  output = '';

  constructor(environment) {
    this.environment = environment;
  }

  async start() {
    const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
    this.child = fork(path.join(process.env.SERVER_BUILD_DIRECTORY, 'server/main.cjs'), {
      cwd: process.env.SERVER_BUILD_DIRECTORY,
      execArgv: ['--require', require.resolve('./timerProbe.js')],
      silent: true,
      env: {
        ...Object.fromEntries(postgresVariables),
        // Queued commits on a slow disk would exceed the server's wait limit.
        PGOPTIONS: '-c synchronous_commit=off',
        SERVER_SECRET: 'a-secret-that-only-the-tests-use-0',
        PUBLIC_URL: 'http://192.168.1.20:3000',
        HOST: '127.0.0.1',
        PORT: '0',
        ...this.environment,
      },
    });
    this.exit = once(this.child, 'close').then(([exitCode]) => exitCode);
    this.url = await new Promise((resolve, reject) => {
      this.output = '';
      const recordOutput = chunk => {
        this.output += chunk;
        const match = /listening at (http:[^"]+)"/.exec(this.output);
        if (match) {
          resolve(match[1]);
        }
      };
      this.child.stdout.on('data', recordOutput);
      this.child.stderr.on('data', recordOutput);
      this.exit.then(exitCode => reject(new Error(`Exit code ${exitCode}: ${this.output}`)));
    });
  }

  /** Resolves to the exit code. */
  stop(signal = 'SIGKILL') {
    this.child?.kill(signal);
    return this.exit;
  }

  async countTimers() {
    this.child.send('count-timers');
    const [timerCount] = await once(this.child, 'message');
    return timerCount;
  }
}

/** Gives the calling test file a database of its own, and closes its clients after each test. */
export function setUpDatabase() {
  const database = new TestDatabase();
  beforeAll(() => database.create());
  afterEach(closeAllClients);
  afterAll(() => database.drop());
  return database;
}

export function setUpServer(environment = {}) {
  const database = setUpDatabase();
  const server = new TestServer({ DATABASE_URL: database.url, ...environment });
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return { server, database };
}
