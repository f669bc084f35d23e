import { isTechnician } from '@zonebook/domain/roles';
import { selectIsOffline } from '../../store/connection';

/** Gives `read(request)`: the server's reply or, with no signal, the last one that it gave. */
export function createReader({ device: { cache }, store, http, isOpen }) {
  // A technician's phone keeps the snapshot alone, so that a sync can take things away.
  const isWorthKeeping = request =>
    isOpen() &&
    !isTechnician(store.getState().session.member) &&
    !request.params?.search;

  return async function read(request) {
    const key = JSON.stringify([request.url, request.params]);

    const savedWhileOffline =
      selectIsOffline(store.getState()) && (await cache.get(key));
    if (savedWhileOffline) return savedWhileOffline;

    try {
      const { data } = await http(request);
      // A phone too full to keep the reply can still show it.
      if (isWorthKeeping(request)) cache.set(key, data).catch(() => {});
      return data;
    } catch (failure) {
      if (failure.status === 403 || failure.status === 404)
        await cache.remove(key);

      const saved = failure.code === 'unreachable' && (await cache.get(key));
      if (saved) return saved;
      throw failure;
    }
  };
}
