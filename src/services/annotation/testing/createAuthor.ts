import type { StrokePayload } from '../../../../common/protocol/strokes';
import { StrokeAuthor } from '../StrokeAuthor';

/** Returns an author, and the live list of the payloads that it has sent. */
export function createAuthor() {
  const payloads: StrokePayload[] = [];
  return { author: new StrokeAuthor(payload => payloads.push(payload)), payloads };
}
