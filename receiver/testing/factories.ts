export function createParticipant(deviceId, changes = {}) {
  return {
    deviceId,
    displayName: deviceId,
    role: 'presenter',
    sharing: false,
    slot: 0,
    connected: true,
    paused: false,
    ...changes,
  };
}

export function createStroke(id, changes = {}) {
  const points = [{ x: 0.5, y: 0.5 }];
  return { id, tool: 'pen', color: '#ff0000', width: 4, target: 'display', points, ...changes };
}

export function createStorage(entries = {}) {
  const values = new Map(Object.entries(entries));
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}
