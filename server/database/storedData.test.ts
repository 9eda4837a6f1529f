import { readFileSync } from 'node:fs';

import { TestDisplay, TestPhone } from '../testing/clients';
import fixture from '../testing/fixtures/database-1.0.json';
import { setUpDatabase, TestServer } from '../testing/TestServer';

const database = setUpDatabase();
const server = new TestServer({
  DATABASE_URL: database.url,
  SERVER_SECRET: fixture.serverSecret,
});

describe('a database of version 1.0', () => {
  beforeAll(async () => {
    await database.query(
      readFileSync(require.resolve('../testing/fixtures/database-1.0.sql'), 'utf8'),
    );
    await database.advanceTime(fixture.sessionId, fixture.dumpedAt - Date.now());
    await server.start();
  });
  afterAll(() => server.stop());

  let display;
  beforeEach(async () => {
    display = new TestDisplay(server);
    await display.register({ displayToken: fixture.displayToken });
  });

  test('keeps the code, session and password of a display', () => {
    const { code, sessionId, password } = display;
    expect(fixture).toMatchObject({ code, sessionId, password });
  });

  test('keeps participants, slots and requests', () => {
    expect(display.participants).toMatchObject([
      { displayName: 'Teacher', role: 'moderator', slot: 1, paused: true },
      { displayName: 'Pupil 1', slot: 2, sharing: false },
      { displayName: 'Pupil 2' },
      { displayName: 'Pupil 3' },
      { displayName: 'Pupil 4', role: 'viewer' },
    ]);
    expect(display.state).toMatchObject({
      approvalRequired: true,
      slotCount: 2,
      requests: [{ status: 'approved' }, { status: 'pending' }],
    });
  });

  test('keeps resume tokens valid', async () => {
    expect(await new TestPhone(server, fixture.moderatorDeviceId).resume(fixture)).toMatchObject({
      role: 'moderator',
    });
  });

  test('keeps refusing a removed device', async () => {
    expect(await new TestPhone(server, fixture.removedDeviceId).join(fixture)).toEqual({
      error: 'forbidden',
    });
  });
});
