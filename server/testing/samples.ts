import { randomUUID } from 'node:crypto';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export const OFFER = { connectionId: 'c1', connectionType: 'broadcast', sdp: 'v=0 sample-sdp' };

export function createStrokeBatch(startIndex = 0) {
  const points = [{ x: 0.25, y: 0.5 }];
  const stroke = {
    id: randomUUID(),
    tool: 'pen',
    color: '#ff0000',
    width: 4,
    points,
    target: 'display',
  };
  return { action: 'append', stroke, startIndex };
}

export function getWrongPassword(password) {
  return String((Number(password) + 1) % 10_000).padStart(4, '0');
}

export function createList(length, createItem) {
  return Array.from({ length }, (_, index) => createItem(index));
}

export function runInParallel(count, task) {
  return Promise.all(createList(count, task));
}

export function countErrors(responses, error) {
  return responses.filter(response => response.error === error).length;
}
