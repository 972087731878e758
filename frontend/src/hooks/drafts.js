import { useCallback, useMemo, useState } from 'react';

import { useStudentStorage } from './useStudentStorage';

const STORAGE_KEY_PREFIX = 'tutor.draft.';

/** A new conversation has one draft per `context`, so that none overwrites another's. */
export function getNewDraftKey(context) {
  return `new.${context?.id ?? ''}`;
}

function createDraftStore(storage) {
  function readDraft(draftKey) {
    return storage.getItem(STORAGE_KEY_PREFIX + draftKey);
  }

  function writeDraft(draftKey, text) {
    if (text === '') storage.removeItem(STORAGE_KEY_PREFIX + draftKey);
    else storage.setItem(STORAGE_KEY_PREFIX + draftKey, text);
  }

  /** Puts `text` on a line before the existing draft, and returns the result. */
  function prependToDraft(draftKey, text) {
    const draft = [text, readDraft(draftKey)].filter(Boolean).join('\n');
    writeDraft(draftKey, draft);
    return draft;
  }

  return { readDraft, writeDraft, prependToDraft };
}

/** Unsent composer text. A `draftKey` is a conversation's id, or comes from getNewDraftKey. */
export function useDraftStore() {
  const storage = useStudentStorage();
  return useMemo(() => createDraftStore(storage), [storage]);
}

/** Like useState, with every change stored. `draftKey` must not change while mounted. */
export function useDraft(draftKey) {
  const { readDraft, writeDraft } = useDraftStore();
  const [draft, setDraft] = useState(() => readDraft(draftKey) ?? '');

  const changeDraft = useCallback(
    (text) => {
      setDraft(text);
      writeDraft(draftKey, text);
    },
    [draftKey, writeDraft],
  );

  return [draft, changeDraft];
}
