import { createStore, localId, type Store } from './store';
import type { Notice, Notices } from './types';

export type NoticeStore = Notices & Store<{ notices: readonly Notice[] }>;

export const createNotices = (): NoticeStore => {
  const store = createStore<{ notices: readonly Notice[] }>({ notices: [] });
  const without = (isGone: (notice: Notice) => boolean): Notice[] =>
    store.get().notices.filter(notice => !isGone(notice));
  return {
    ...store,
    add: text =>
      store.update({ notices: [...without(old => old.text === text), { id: localId(), text }] }),
    dismiss: id => store.update({ notices: without(notice => notice.id === id) }),
  };
};
