import type { SurfaceStroke } from '../../common/annotation/strokeList';

export type AuthoredStroke = SurfaceStroke & { authorId: string };

/** Includes the author, because a stroke's `id` is chosen by its phone. */
export function getStrokeKey({ authorId, id }: AuthoredStroke): string {
  return `${authorId}/${id}`;
}
