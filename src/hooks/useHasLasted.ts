import { useEffect, useState } from "react";

/** True once `condition` has held for `durationMs` without interruption. */
export function useHasLasted(condition: boolean, durationMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timeout = setTimeout(() => setHasLasted(true), durationMs);
    return () => {
      clearTimeout(timeout);
      setHasLasted(false);
    };
  }, [condition, durationMs]);
  return condition && hasLasted;
}
