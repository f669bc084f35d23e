import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);
export const WorkspaceContext = createContext(null);

export const useRuntime = () => useContext(RuntimeContext);

/** The phone's parts, as the entry point handed them in. */
export const useDevice = () => useRuntime().device;

/** The signed-in member's `queue`, `downloads`, `sync` and `tracker`. */
export const useWorkspace = () => useContext(WorkspaceContext);
