import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { findCachedFace } from "../utils/faceCache";

/** The URL of a stored file. Null while it resolves, when it cannot be resolved, and when `path` is null. */
export function useMediaUrl(path: string | null): string | null {
  const { mediaStore } = useServices();
  const [resolved, setResolved] = useState<{ path: string; url: string | null } | null>(null);

  useEffect(() => {
    if (!path || !mediaStore) return;
    let isCurrent = true;
    void findCachedFace(path)
      .catch(() => null)
      .then((cachedUri) => cachedUri ?? mediaStore.getUrl(path))
      .catch(() => null)
      .then((url) => isCurrent && setResolved({ path, url }));
    return () => {
      isCurrent = false;
    };
  }, [mediaStore, path]);

  // A recycled list cell must never show the previous child's photo.
  return resolved?.path === path ? resolved.url : null;
}
