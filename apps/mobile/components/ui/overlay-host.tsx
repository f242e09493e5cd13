import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';
import { ConfirmDialog } from './confirm';
import { ToastStack } from './toast';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Shows toasts and questions. The app and each sheet have one, and the newest does the work,
 * because nothing outside an open modal can appear above it.
 */
export function OverlayHost({ inSheet = false }: { inSheet?: boolean }): ReactNode {
  const id = useId();
  const onTop = useHosts(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  if (!onTop) return null;
  return (
    <>
      <ToastStack overSheet={inSheet} />
      <ConfirmDialog />
    </>
  );
}
