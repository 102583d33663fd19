import { useEffect, useRef, type RefObject } from "react";

/** Lets an async handler check whether its component is still on screen. */
export function useIsMounted(): RefObject<boolean> {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
}
