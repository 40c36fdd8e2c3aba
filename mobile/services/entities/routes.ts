import { hasPin, routeLengthM, type Place, type Point, type RouteReply } from '@shelfround/domain';
import type { Api } from '../core/api';

const TIMEOUT_MS = 10_000;

/** The stops in the shortest order that the server finds, with those that have no pin last. */
export async function optimiseStops<T extends Place>(
  api: Api,
  stops: readonly T[],
  start: Point | null,
): Promise<{ stops: T[]; savedM: number }> {
  const pinned = stops.filter((stop): boolean => hasPin(stop));
  const { order } = await api.request<RouteReply>({
    method: 'POST',
    path: '/routes/optimise',
    timeoutMs: TIMEOUT_MS,
    body: {
      start: start && { lat: start.lat, lng: start.lng },
      stops: pinned.map(({ lat, lng }, index) => ({ id: String(index), lat, lng })),
    },
  });
  const shortest = order.map((index) => pinned[Number(index)] as T);
  const savedM = Math.max(
    0,
    Math.round(routeLengthM(pinned, start) - routeLengthM(shortest, start)),
  );
  const unpinned = stops.filter((stop) => !hasPin(stop));
  return { stops: [...(savedM > 0 ? shortest : pinned), ...unpinned], savedM };
}
